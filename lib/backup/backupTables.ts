import type { SqlExecutor } from '@/lib/database/database';
import { insertDrillResults, listAllDrillResults } from '@/lib/database/drillResults';
import { listAllMyWords, mergeMyWords } from '@/lib/database/myWords';
import { listAllNotes, upsertNotes } from '@/lib/database/notes';
import { listPracticeDays, mergePracticeDays } from '@/lib/database/practiceDays';
import { listWatchEntries, upsertWatchEntries } from '@/lib/database/watchHistory';

import type { Backup } from './backupFile';

type BackupTables = Omit<Backup, 'settings' | 'favourites'>;

export async function readBackupTables(executor: SqlExecutor): Promise<BackupTables> {
  return {
    words: await listAllMyWords(executor),
    notes: await listAllNotes(executor),
    drillResults: await listAllDrillResults(executor),
    practiceDays: await listPracticeDays(executor),
    watchHistory: await listWatchEntries(executor),
  };
}

/** Deletes nothing, and keeps the newer version of a record that is on both sides. */
export async function mergeBackupTables(
  executor: SqlExecutor,
  tables: BackupTables,
): Promise<{ wordCount: number; noteCount: number }> {
  await insertDrillResults(executor, tables.drillResults);
  await mergePracticeDays(executor, tables.practiceDays);
  await upsertWatchEntries(executor, tables.watchHistory);
  return {
    wordCount: await mergeMyWords(executor, tables.words),
    noteCount: await upsertNotes(executor, tables.notes),
  };
}
