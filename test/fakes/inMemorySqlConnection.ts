import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/lib/database/database';

/** Real SQLite, in memory. */
export class InMemorySqlConnection implements SqlConnection {
  /** Makes every write fail. */
  isDiskFull = false;

  private constructor(private readonly sqlite: SqlJsDatabase) {}

  static async open(): Promise<InMemorySqlConnection> {
    const { Database } = await initSqlJs();
    return new InMemorySqlConnection(new Database());
  }

  async execAsync(sql: string): Promise<void> {
    this.sqlite.run(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    if (this.isDiskFull) throw new Error('database or disk is full');
    this.sqlite.run(sql, parameters);
    return { changes: this.sqlite.getRowsModified() };
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = this.sqlite.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }
}
