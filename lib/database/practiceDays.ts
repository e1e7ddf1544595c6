import { getLocalDay, type PracticeDay } from '@/lib/coach/practiceDay';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

export async function recordPractice(
  executor: SqlExecutor,
  practisedAt: Date,
  { wordCount = 0, lineCount = 0 },
): Promise<void> {
  await insertRows(
    executor,
    'practiceDays',
    [{ ...getLocalDay(practisedAt), wordCount, lineCount }],
    `DO UPDATE SET wordCount = wordCount + excluded.wordCount,
       lineCount = lineCount + excluded.lineCount`,
  );
}

/** Newest first. */
export function listPracticeDays(executor: SqlExecutor): Promise<PracticeDay[]> {
  return executor.selectAll('SELECT * FROM practiceDays ORDER BY localDate DESC');
}

/** A day on both sides keeps the larger counts, because a sum would grow on each repeat. */
export async function mergePracticeDays(
  executor: SqlExecutor,
  days: readonly PracticeDay[],
): Promise<void> {
  await insertRows(
    executor,
    'practiceDays',
    days,
    `DO UPDATE SET wordCount = max(wordCount, excluded.wordCount),
       lineCount = max(lineCount, excluded.lineCount)`,
  );
}
