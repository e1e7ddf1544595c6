import type { SqlExecutor } from '@/lib/database/database';
import { deleteRecordingRows, hasRecordingRow, listRecordings } from '@/lib/database/recordings';
import { logFailure } from '@/lib/logging';
import type { RecordingFiles } from '@/lib/services/recordingFiles/recordingFiles';

import type { Recording } from './recording';

/** Rows go first: `deleteOrphanFiles` collects a file that is left, but no audio can be restored. */
export async function deleteRecordings(
  executor: SqlExecutor,
  files: RecordingFiles,
  recordings: readonly Recording[],
): Promise<void> {
  const ids = recordings.map(({ id }) => id);
  await deleteRecordingRows(executor, ids);
  for (const { fileUri } of recordings) {
    await files.deleteFile(fileUri).catch(logFailure('deleting a recording file'));
  }
}

export async function deleteFileIfUnsaved(
  executor: SqlExecutor,
  files: RecordingFiles,
  { id, fileUri }: Recording,
): Promise<void> {
  try {
    if (!(await hasRecordingRow(executor, id))) await files.deleteFile(fileUri);
  } catch (error) {
    logFailure('deleting an unsaved recording')(error);
  }
}

/** Deletes the files that no row refers to, which remain when the app is killed before Save. */
export async function deleteOrphanFiles(
  executor: SqlExecutor,
  files: RecordingFiles,
): Promise<void> {
  const fileUris = await files.listFiles();
  const savedUris = new Set((await listRecordings(executor)).map(({ fileUri }) => fileUri));
  for (const fileUri of fileUris) {
    if (!savedUris.has(fileUri)) await files.deleteFile(fileUri);
  }
}
