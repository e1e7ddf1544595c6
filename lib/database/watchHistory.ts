import type { WatchEntry } from '@/lib/playback/watchEntry';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

export function findWatchEntry(executor: SqlExecutor, videoId: string): Promise<WatchEntry | null> {
  return executor.selectFirst('SELECT * FROM watchHistory WHERE videoId = ?', [videoId]);
}

export function listWatchEntries(executor: SqlExecutor): Promise<WatchEntry[]> {
  return executor.selectAll('SELECT * FROM watchHistory ORDER BY watchedAt DESC');
}

/** Keeps the latest position and the furthest progress of each video. */
export async function upsertWatchEntries(
  executor: SqlExecutor,
  entries: readonly WatchEntry[],
): Promise<void> {
  await insertRows(
    executor,
    'watchHistory',
    entries,
    `DO UPDATE SET positionMs = iif(excluded.watchedAt >= watchedAt, excluded.positionMs, positionMs),
       watchedAt = max(watchedAt, excluded.watchedAt),
       watchedFraction = max(watchedFraction, excluded.watchedFraction)`,
  );
}
