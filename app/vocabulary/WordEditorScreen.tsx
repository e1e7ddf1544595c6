import type { ReactNode } from 'react';

import { ErrorState, ScreenContainer, ScreenHeader, Skeleton } from '@/components/ui';
import { WordForm } from '@/components/vocabulary/WordForm';
import { useEditedWord } from '@/hooks/vocabulary/useMyWords';
import type { StackScreenProps } from '@/lib/navigation/routes';
import { EMPTY_WORD_DRAFT } from '@/lib/vocabulary/myWord';

export function WordEditorScreen({ navigation, route }: StackScreenProps<'WordEditor'>): ReactNode {
  const { wordId, draft = EMPTY_WORD_DRAFT } = route.params ?? {};
  const { data: savedWord, isLoading, refetch } = useEditedWord(wordId);
  const word = wordId === undefined ? draft : savedWord;
  return (
    <ScreenContainer>
      {word ? (
        <WordForm word={word} />
      ) : (
        <ScreenHeader title="Edit word" onBack={navigation.goBack} />
      )}
      {isLoading && <Skeleton blockCount={3} />}
      {!word && !isLoading && (
        <ErrorState title="Couldn't open this word" message="Please try again." onRetry={refetch} />
      )}
    </ScreenContainer>
  );
}
