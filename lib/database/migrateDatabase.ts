import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Each migration commits with its version number, so a failed one leaves the data unchanged. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const row = await database.selectFirst<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `database is newer than the app: storedVersion=${storedVersion}, latestVersion=${migrations.length}`,
    );
  }
  for (const [offset, script] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (executor) => {
      await executor.executeScript(script);
      await executor.executeScript(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
