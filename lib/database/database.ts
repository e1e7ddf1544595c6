export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface SqlExecutor {
  selectAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  selectFirst: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row | null>;
  /** Runs one statement and returns the number of changed rows. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
  executeScript: (sql: string) => Promise<void>;
}

export interface Database extends SqlExecutor {
  /** `operation` must use the executor that it receives; the database's own waits for its end. */
  runTransaction: <Result>(
    operation: (executor: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

type TaskScheduler = <Result>(task: () => Promise<Result>) => Promise<Result>;

function createExecutor(connection: SqlConnection, scheduleTask: TaskScheduler): SqlExecutor {
  function selectAll<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return scheduleTask(() => connection.getAllAsync<Row>(sql, parameters));
  }
  return {
    selectAll,
    async selectFirst<Row>(sql: string, parameters?: SqlValue[]) {
      const [row] = await selectAll<Row>(sql, parameters);
      return row ?? null;
    },
    async executeStatement(sql, parameters = []) {
      const { changes } = await scheduleTask(() => connection.runAsync(sql, parameters));
      return changes;
    },
    executeScript: (sql) => scheduleTask(() => connection.execAsync(sql)),
  };
}

/** Serializes all work on the connection, so that no statement joins another's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  const transactionExecutor = createExecutor(connection, (task) => task());
  return {
    ...createExecutor(connection, enqueueTask),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        await connection.execAsync('BEGIN');
        try {
          const result = await operation(transactionExecutor);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and this ROLLBACK fails harmlessly.
          await Promise.allSettled([connection.execAsync('ROLLBACK')]);
          throw error;
        }
      }),
  };
}
