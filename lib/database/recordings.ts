import type { SubtitleLine } from '@/lib/api/types';
import type { Recording } from '@/lib/recordings/recording';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

export async function insertRecording(executor: SqlExecutor, recording: Recording): Promise<void> {
  await insertRows(executor, 'recordings', [recording]);
}

/** Newest first. */
export function listRecordings(executor: SqlExecutor): Promise<Recording[]> {
  return executor.selectAll('SELECT * FROM recordings ORDER BY createdAt DESC');
}

/** A correction of the subtitles can change a line's time or its text, so either one matches. */
export function findLatestRecording(
  executor: SqlExecutor,
  { videoId, startMs, text }: SubtitleLine,
): Promise<Recording | null> {
  return executor.selectFirst(
    `SELECT * FROM recordings WHERE videoId = ? AND (lineStartMs = ? OR lineText = ?)
     ORDER BY rowid DESC LIMIT 1`,
    [videoId, startMs, text],
  );
}

export async function hasRecordingRow(executor: SqlExecutor, id: string): Promise<boolean> {
  return (await executor.selectFirst('SELECT 1 FROM recordings WHERE id = ?', [id])) !== null;
}

export async function deleteRecordingRows(executor: SqlExecutor, ids: string[]): Promise<void> {
  await executor.executeStatement(
    'DELETE FROM recordings WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}
