import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/hooks/useDatabase';
import { loadRound } from '@/lib/games/loadRound';
import type { DisabledRound, Round, RoundRequest } from '@/lib/games/round';
import { formatLocalDate } from '@/lib/localDate';

/** Selects the words once per `roundId`, so that saved answers never change a round in progress. */
export function useRound(
  roundId: string,
  request: RoundRequest,
): UseQueryResult<Round | DisabledRound> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['round', roundId, request],
    queryFn: () => loadRound(database, request, formatLocalDate(new Date()), Math.random),
    staleTime: 'static',
    gcTime: 0,
  });
}
