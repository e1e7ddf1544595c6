import type { DrillResult } from '@/lib/drills/drillResult';

import type { Database, SqlExecutor } from './database';
import { insertRows } from './insertRows';
import { recordPractice } from './practiceDays';

type DrillResultRow = Omit<DrillResult, 'errorTypes'> & { errorTypes: string };

/** Skips results whose id exists, and returns the number inserted. */
export function insertDrillResults(
  executor: SqlExecutor,
  results: readonly DrillResult[],
): Promise<number> {
  return insertRows(executor, 'drillResults', results);
}

/** Saves new attempts, and counts them towards the day on which they were made. */
export function saveDrillResults(
  database: Database,
  results: readonly DrillResult[],
): Promise<void> {
  return database.runTransaction(async (executor) => {
    await insertDrillResults(executor, results);
    for (const { at } of results) await recordPractice(executor, new Date(at), { lineCount: 1 });
  });
}

/** Oldest first. */
export async function listAllDrillResults(executor: SqlExecutor): Promise<DrillResult[]> {
  const rows = await executor.selectAll<DrillResultRow>('SELECT * FROM drillResults ORDER BY at');
  return rows.map((row) => ({ ...row, errorTypes: JSON.parse(row.errorTypes) }));
}
