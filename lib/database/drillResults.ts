import type { DrillResult } from '@/lib/drills/drillResult';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

type DrillResultRow = Omit<DrillResult, 'errorTypes'> & { errorTypes: string };

/** Skips results whose id exists, and returns the number inserted. */
export function insertDrillResults(
  executor: SqlExecutor,
  results: readonly DrillResult[],
): Promise<number> {
  return insertRows(executor, 'drillResults', results);
}

/** Oldest first. */
export async function listAllDrillResults(executor: SqlExecutor): Promise<DrillResult[]> {
  const rows = await executor.selectAll<DrillResultRow>('SELECT * FROM drillResults ORDER BY at');
  return rows.map((row) => ({ ...row, errorTypes: JSON.parse(row.errorTypes) }));
}
