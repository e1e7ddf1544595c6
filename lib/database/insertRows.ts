import type { SqlExecutor } from './database';

/**
 * Inserts rows whose keys are the table's columns in one statement, and returns the number of
 * changed rows. By default, a row that repeats a unique value is skipped.
 */
export async function insertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly object[],
  conflictAction = 'DO NOTHING',
): Promise<number> {
  const [firstRow] = rows;
  if (!firstRow) return 0;
  const columns = Object.keys(firstRow);
  const values = columns.map((column) => `value ->> '${column}'`);
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join's ON.
  return executor.executeStatement(
    `INSERT INTO ${tableName} (${columns.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT ${conflictAction}`,
    [JSON.stringify(rows)],
  );
}
