import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { useOpenActivity } from '@/hooks/drills/useOpenActivity';
import { useTestDraft } from '@/hooks/listeningTest/useTestDraft';
import { countAnswers, QUESTION_COUNT } from '@/lib/listeningTest/listeningTest';

const ROW_PROPS = { icon: 'clipboard-check', tone: 'purple', title: 'Listening test' } as const;

export function ListeningTestRow(): ReactNode {
  const openActivity = useOpenActivity();
  const { data: draft, isError, refetch } = useTestDraft();

  if (isError) {
    return (
      <ListRow
        {...ROW_PROPS}
        description="Couldn't load the test. Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  if (draft === null) {
    return (
      <View accessible role="button" aria-disabled>
        <ListRow
          {...ROW_PROPS}
          icon="lock"
          tone="grey"
          description="This video has too little speech for ten questions"
        />
      </View>
    );
  }
  const answerCount = countAnswers(draft?.answers ?? []);
  return (
    <ListRow
      {...ROW_PROPS}
      description={
        answerCount > 0
          ? `Continue: ${answerCount} of ${QUESTION_COUNT} answered`
          : 'Ten gaps and one hearing, as in the exam'
      }
      onPress={draft && (() => openActivity({ type: 'listeningTest', draft }))}
    />
  );
}
