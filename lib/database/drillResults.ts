import type { DrillResult } from '@/lib/drills/drillResult';

import type { Database, SqlExecutor } from './database';
import { insertRows } from './insertRows';
import { recordPractice } from './practiceDays';

type JsonColumn = 'errorTypes' | 'missedAnswers';
type DrillResultRow = Omit<DrillResult, JsonColumn> & Record<JsonColumn, string>;

function parseRow(row: DrillResultRow): DrillResult {
  return {
    ...row,
    errorTypes: JSON.parse(row.errorTypes),
    missedAnswers: JSON.parse(row.missedAnswers),
  };
}

/** Skips results whose id exists, and returns the number inserted. */
export function insertDrillResults(
  executor: SqlExecutor,
  results: readonly DrillResult[],
): Promise<number> {
  const rows = results.map((result) => ({ ...result, missedAnswers: result.missedAnswers ?? [] }));
  return insertRows(executor, 'drillResults', rows);
}

/** Saves new attempts, and counts each once towards the day on which it was made. */
export function saveDrillResults(
  database: Database,
  results: readonly DrillResult[],
): Promise<void> {
  return database.runTransaction(async (executor) => {
    for (const result of results) {
      const lineCount = await insertDrillResults(executor, [result]);
      if (lineCount > 0) await recordPractice(executor, new Date(result.at), { lineCount });
    }
  });
}

/** Oldest first. */
export async function listAllDrillResults(executor: SqlExecutor): Promise<DrillResult[]> {
  const rows = await executor.selectAll<DrillResultRow>('SELECT * FROM drillResults ORDER BY at');
  return rows.map(parseRow);
}

/** Lists the latest Listen result of each line of a video. */
export async function listLatestListenResults(
  executor: SqlExecutor,
  videoId: string,
): Promise<DrillResult[]> {
  const rows = await executor.selectAll<DrillResultRow>(
    'SELECT * FROM drillResults WHERE id IN (SELECT resultId FROM lineAttempts WHERE videoId = ?)',
    [videoId],
  );
  return rows.map(parseRow);
}
