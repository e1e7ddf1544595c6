import type { UseQueryResult } from '@tanstack/react-query';

import { useFocusedQuery } from '@/hooks/useFocusedQuery';
import { countRows, getRecentAccuracy, listRecentErrorTypes } from '@/lib/database/progress';
import type { ErrorType } from '@/lib/drills/errorTypes';

export interface ProgressSummary {
  listeningAccuracy: number | null;
  speakingAccuracy: number | null;
  errorTypes: ErrorType[];
  noteCount: number;
  recordingCount: number;
  watchedVideoCount: number;
}

export function useProgressSummary(): UseQueryResult<ProgressSummary> {
  return useFocusedQuery(['progressSummary'], async (database) => ({
    listeningAccuracy: await getRecentAccuracy(database, 'listen'),
    speakingAccuracy: await getRecentAccuracy(database, 'speak'),
    errorTypes: await listRecentErrorTypes(database),
    noteCount: await countRows(database, 'notes'),
    recordingCount: await countRows(database, 'recordings'),
    watchedVideoCount: await countRows(database, 'watchHistory'),
  }));
}
