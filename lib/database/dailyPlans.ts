import type { DailyPlan, PlannedVideo } from '@/lib/coach/dailyPlan';

import type { SqlExecutor } from './database';

export async function findDailyPlan(executor: SqlExecutor, key: string): Promise<DailyPlan | null> {
  const row = await executor.selectFirst<{ body: string }>(
    'SELECT body FROM dailyPlan WHERE key = ?',
    [key],
  );
  return row && JSON.parse(row.body);
}

export async function saveDailyPlan(
  executor: SqlExecutor,
  key: string,
  plan: DailyPlan,
): Promise<void> {
  await executor.executeStatement('REPLACE INTO dailyPlan VALUES (1, ?, ?)', [
    key,
    JSON.stringify(plan),
  ]);
}

/** Prefers, in order, a video that is unfinished, nearest to the band, already started, and new. */
export function findVideoToStudy(
  executor: SqlExecutor,
  targetBand: number | null,
): Promise<PlannedVideo | null> {
  return executor.selectFirst(
    `SELECT id, record ->> 'durationSec' AS durationSec, coalesce(history.watchedFraction, 0) AS watchedFraction
     FROM videos LEFT JOIN watchHistory AS history ON videoId = id
     WHERE record ->> 'embeddable' AND unavailableAtMs IS NULL
     ORDER BY history.watchedFraction IS 1,
       max(0, (record ->> 'bandMin') - ?1, ?1 - (record ->> 'bandMax')),
       watchedAt DESC, publishedAtMs DESC
     LIMIT 1`,
    [targetBand],
  );
}
