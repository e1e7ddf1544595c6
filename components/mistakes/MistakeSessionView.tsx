import type { ReactNode } from 'react';

import { DrillSummary } from '@/components/drills/DrillSummary';
import { Button, EmptyState, ErrorState, ScreenScrollView, Skeleton } from '@/components/ui';
import type { MistakeSession } from '@/hooks/mistakes/useMistakeSession';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MistakeExercise } from './MistakeExercise';

interface Props {
  session: MistakeSession;
  onClose: () => void;
}

/** The current line, the summary after the last one, or the reason why there is no set. */
export function MistakeSessionView({ session, onClose }: Props): ReactNode {
  const { status, item, itemCount, scores, loadNextSet } = session;
  const isOnline = useIsOnline();

  if (status === 'pending') return <Skeleton />;
  if (item) return <MistakeExercise item={item} session={session} />;
  if (itemCount > 0) {
    return (
      <DrillSummary
        scores={scores}
        restartLabel="Next set"
        onRestart={loadNextSet}
        onDone={onClose}
      />
    );
  }
  return (
    <ScreenScrollView>
      {status === 'error' ? (
        <ErrorState
          title={isOnline ? "Couldn't load your lines" : 'No connection'}
          onRetry={loadNextSet}
        />
      ) : (
        <EmptyState
          icon="bullseye"
          tone="green"
          title="Nothing to practise right now"
          message="Lines that you miss in Listen or in a listening test come back here the next day."
        >
          <Button variant="outline" label="Done" onPress={onClose} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
