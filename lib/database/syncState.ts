import type { SqlExecutor } from './database';

export interface SyncState {
  /** The cache holds every change up to this `updatedAt`, on the server's clock. */
  cursorMs: number;
  /** When the cache was last known to be current, on the phone's clock. */
  syncedAtMs: number;
}

export function findSyncState(executor: SqlExecutor): Promise<SyncState | null> {
  return executor.selectFirst('SELECT cursorMs, syncedAtMs FROM syncState');
}

export async function saveSyncState(
  executor: SqlExecutor,
  { cursorMs, syncedAtMs }: SyncState,
): Promise<void> {
  await executor.executeStatement('REPLACE INTO syncState VALUES (1, ?, ?)', [
    cursorMs,
    syncedAtMs,
  ]);
}

export async function initializeSyncState(
  executor: SqlExecutor,
  { cursorMs, syncedAtMs }: SyncState,
): Promise<void> {
  await executor.executeStatement('INSERT OR IGNORE INTO syncState VALUES (1, ?, ?)', [
    cursorMs,
    syncedAtMs,
  ]);
}
