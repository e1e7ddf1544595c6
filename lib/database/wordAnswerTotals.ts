import type { WordAnswerTotal } from '@/lib/vocabulary/myWord';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

export async function incrementWordAnswerTotal(
  executor: SqlExecutor,
  localDate: string,
  isCorrect: boolean,
): Promise<void> {
  await insertRows(
    executor,
    'wordAnswerTotals',
    [{ localDate, answerCount: 1, correctCount: Number(isCorrect) }],
    'DO UPDATE SET answerCount = answerCount + 1, correctCount = correctCount + excluded.correctCount',
  );
}

/** Returns one row per day with answers, oldest first. */
export function listWordAnswerTotals(executor: SqlExecutor): Promise<WordAnswerTotal[]> {
  return executor.selectAll('SELECT * FROM wordAnswerTotals ORDER BY localDate');
}

/**
 * Returns the number of days added. A day on both sides keeps the total with more answers, because
 * a sum would grow on each repeat. Call it in a transaction.
 */
export async function mergeWordAnswerTotals(
  executor: SqlExecutor,
  totals: readonly WordAnswerTotal[],
): Promise<number> {
  const addedCount = await insertRows(executor, 'wordAnswerTotals', totals);
  await insertRows(
    executor,
    'wordAnswerTotals',
    totals,
    `DO UPDATE SET answerCount = excluded.answerCount, correctCount = excluded.correctCount
     WHERE excluded.answerCount > answerCount`,
  );
  return addedCount;
}
