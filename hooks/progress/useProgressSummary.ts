import type { UseQueryResult } from '@tanstack/react-query';

import { useFocusedQuery } from '@/hooks/useFocusedQuery';
import {
  type CollectionCounts,
  getCollectionCounts,
  getRecentAccuracy,
  listRecentErrorTypes,
} from '@/lib/database/progress';
import type { ErrorType } from '@/lib/drills/errorTypes';

export interface ProgressSummary {
  listeningAccuracy: number | null;
  speakingAccuracy: number | null;
  errorTypes: ErrorType[];
  counts: CollectionCounts | null;
}

export function useProgressSummary(): UseQueryResult<ProgressSummary> {
  return useFocusedQuery(['progressSummary'], async (database) => ({
    listeningAccuracy: await getRecentAccuracy(database, 'listen'),
    speakingAccuracy: await getRecentAccuracy(database, 'speak'),
    errorTypes: await listRecentErrorTypes(database),
    counts: await getCollectionCounts(database),
  }));
}
