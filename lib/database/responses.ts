import type { SqlExecutor } from './database';

export async function findCachedResponse<Body>(
  executor: SqlExecutor,
  key: string,
): Promise<Body | null> {
  const row = await executor.selectFirst<{ body: string }>(
    'SELECT body FROM responses WHERE key = ?',
    [key],
  );
  return row && JSON.parse(row.body);
}

export async function saveCachedResponse(
  executor: SqlExecutor,
  key: string,
  body: unknown,
  nowMs: number,
): Promise<void> {
  const json = JSON.stringify(body);
  await executor.executeStatement(
    'REPLACE INTO responses (key, cachedAtMs, size, body) VALUES (?, ?, ?, ?)',
    [key, nowMs, json.length, json],
  );
}

export async function deleteResponsesCachedBefore(
  executor: SqlExecutor,
  keyPrefix: string,
  timeMs: number,
): Promise<void> {
  await executor.executeStatement(
    'DELETE FROM responses WHERE instr(key, ?) = 1 AND cachedAtMs < ?',
    [keyPrefix, timeMs],
  );
}

/** Keeps the most recently cached responses whose lengths add up to at most `maxTotalSize`. */
export async function evictResponses(executor: SqlExecutor, maxTotalSize: number): Promise<void> {
  await executor.executeStatement(
    `DELETE FROM responses WHERE key IN (
       SELECT key FROM (
         SELECT key, sum(size) OVER (ORDER BY cachedAtMs DESC, key) AS totalSize FROM responses
       ) WHERE totalSize > ?
     )`,
    [maxTotalSize],
  );
}
