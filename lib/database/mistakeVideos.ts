import type { SqlExecutor } from './database';

/** Bounds the read. Later lines follow once the oldest have been practised. */
const MAX_MISSED_LINE_COUNT = 5000;

/** The video with the oldest missed line comes first. */
export async function listMissedVideoIds(
  executor: SqlExecutor,
  missedBefore: Date,
): Promise<string[]> {
  const rows = await executor.selectAll<{ videoId: string }>(
    `SELECT videoId
     FROM (SELECT videoId, at FROM lineAttempts WHERE isMissed AND at < ? ORDER BY at LIMIT ?)
     GROUP BY videoId ORDER BY min(at)`,
    [missedBefore.toISOString(), MAX_MISSED_LINE_COUNT],
  );
  return rows.map((row) => row.videoId);
}

/** Lists the videos last watched, then the newest ones, as sources of unseen lines. */
export async function listRecentVideoIds(executor: SqlExecutor, limit: number): Promise<string[]> {
  const rows = await executor.selectAll<{ id: string }>(
    `SELECT id FROM videos LEFT JOIN watchHistory ON videoId = id
     WHERE unavailableAtMs IS NULL AND record ->> 'embeddable'
     ORDER BY watchedAt DESC, publishedAtMs DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => row.id);
}
