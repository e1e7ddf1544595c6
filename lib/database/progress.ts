import type { DrillResult } from '@/lib/drills/drillResult';
import type { ErrorType } from '@/lib/drills/errorTypes';

import type { SqlExecutor } from './database';

/** Figures describe the latest attempts, so that they follow the learner's improvement. */
const RECENT_RESULTS = 'SELECT * FROM drillResults WHERE type = ? ORDER BY at DESC LIMIT 200';

/** Returns null before the first attempt. */
export async function getRecentAccuracy(
  executor: SqlExecutor,
  type: DrillResult['type'],
): Promise<number | null> {
  const row = await executor.selectFirst<{ accuracy: number | null }>(
    `SELECT 1.0 * sum(correct) / sum(total) AS accuracy FROM (${RECENT_RESULTS})`,
    [type],
  );
  return row && row.accuracy;
}

export async function listRecentErrorTypes(executor: SqlExecutor): Promise<ErrorType[]> {
  const rows = await executor.selectAll<{ value: ErrorType }>(
    `SELECT value FROM (${RECENT_RESULTS}), json_each(errorTypes)`,
    ['listen'],
  );
  return rows.map((row) => row.value);
}

export interface CollectionCounts {
  noteCount: number;
  recordingCount: number;
  watchedVideoCount: number;
}

export function getCollectionCounts(executor: SqlExecutor): Promise<CollectionCounts | null> {
  return executor.selectFirst(
    `SELECT (SELECT count(*) FROM notes) AS noteCount,
       (SELECT count(*) FROM recordings) AS recordingCount,
       (SELECT count(*) FROM watchHistory) AS watchedVideoCount`,
  );
}

export async function countWordsSavedSince(executor: SqlExecutor, since: Date): Promise<number> {
  const row = await executor.selectFirst<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM myWords WHERE createdAt >= ?',
    [since.toISOString()],
  );
  return row?.rowCount ?? 0;
}
