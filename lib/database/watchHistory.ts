import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

export interface WatchEntry {
  videoId: string;
  positionMs: number;
  /** The furthest point that the learner has reached, from 0 to 1. */
  watchedFraction: number;
  watchedAt: string;
}

export function findWatchEntry(executor: SqlExecutor, videoId: string): Promise<WatchEntry | null> {
  return executor.selectFirst('SELECT * FROM watchHistory WHERE videoId = ?', [videoId]);
}

export function listWatchEntries(executor: SqlExecutor): Promise<WatchEntry[]> {
  return executor.selectAll('SELECT * FROM watchHistory ORDER BY watchedAt DESC');
}

export async function saveWatchEntry(executor: SqlExecutor, entry: WatchEntry): Promise<void> {
  await insertRows(
    executor,
    'watchHistory',
    [entry],
    `DO UPDATE SET positionMs = excluded.positionMs, watchedAt = excluded.watchedAt,
       watchedFraction = max(watchedFraction, excluded.watchedFraction)`,
  );
}
