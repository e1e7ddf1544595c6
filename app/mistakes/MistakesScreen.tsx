import type { ReactNode } from 'react';

import { MistakeSessionView } from '@/components/mistakes/MistakeSessionView';
import { MistakesPlayer } from '@/components/mistakes/MistakesPlayer';
import { ScreenContainer, ScreenHeader } from '@/components/ui';
import { useMistakeSession } from '@/hooks/mistakes/useMistakeSession';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function MistakesScreen({ navigation }: StackScreenProps<'Mistakes'>): ReactNode {
  const session = useMistakeSession();
  const { item } = session;

  if (item) {
    return (
      <ScreenContainer hasBottomBar>
        <MistakesPlayer
          key={item.source.video.id}
          item={item}
          session={session}
          onClose={navigation.goBack}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer>
      <ScreenHeader title="My mistakes" onClose={navigation.goBack} />
      <MistakeSessionView session={session} onClose={navigation.goBack} />
    </ScreenContainer>
  );
}
