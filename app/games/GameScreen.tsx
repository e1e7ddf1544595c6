import { type ReactNode, useState } from 'react';

import { GameHeader } from '@/components/games/GameHeader';
import { RoundView } from '@/components/games/RoundView';
import { EmptyState, ErrorState, ScreenContainer, Skeleton } from '@/components/ui';
import { useRound } from '@/hooks/games/useRound';
import { buildPracticeRequest, type RoundRequest } from '@/lib/games/round';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function GameScreen({ route }: StackScreenProps<'Game'>): ReactNode {
  const { kind } = route.params;
  const [request, setRequest] = useState<RoundRequest>({ kind });
  const [roundIndex, setRoundIndex] = useState(0);
  const roundId = `${route.key}/${roundIndex}`;
  const { data: round, isPending, isError, refetch } = useRound(roundId, request);

  function startRound(nextRequest: RoundRequest): void {
    setRequest(nextRequest);
    setRoundIndex(roundIndex + 1);
  }

  if (round && 'words' in round) {
    return (
      <ScreenContainer>
        <RoundView
          key={roundId}
          round={round}
          onPlayAgain={() => startRound({ kind })}
          onPractise={(missedWords) => startRound(buildPracticeRequest(kind, missedWords))}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer>
      <GameHeader kind={request.kind} />
      {isPending && <Skeleton blockCount={1} blockHeight={320} />}
      {isError && (
        <ErrorState
          title="Couldn't start this game"
          message="Please try again."
          onRetry={refetch}
        />
      )}
      {round && <EmptyState icon="lock" title="Not enough words" message={round.disabledHint} />}
    </ScreenContainer>
  );
}
