import * as v from 'valibot';

import { practiceDaySchema } from '@/lib/coach/practiceDay';
import { drillResultSchema } from '@/lib/drills/drillResult';
import { favouriteSchema } from '@/lib/favourites/favourite';
import { noteSchema } from '@/lib/notes/note';
import { watchEntrySchema } from '@/lib/playback/watchEntry';
import type { PickedFile } from '@/lib/services/files/fileExchange';
import { settingsSchema } from '@/lib/settings/settings';
import { myWordSchema } from '@/lib/vocabulary/myWord';

const FORMAT_NAME = 'clipband-backup';
const FORMAT_VERSION = 1;
const MAX_SIZE_BYTES = 100_000_000;

const headerSchema = v.looseObject({ format: v.literal(FORMAT_NAME) });

const backupSchema = v.object({
  // The store grants the purchase, and each phone grants its own consent and permission.
  settings: v.omit(settingsSchema, ['adsRemoved', 'hasAcceptedTerms', 'reminderTime']),
  favourites: v.array(favouriteSchema),
  words: v.array(myWordSchema),
  notes: v.array(noteSchema),
  drillResults: v.array(drillResultSchema),
  practiceDays: v.array(practiceDaySchema),
  watchHistory: v.array(watchEntrySchema),
});

const fileSchema = v.object({ version: v.literal(FORMAT_VERSION), ...backupSchema.entries });

export type Backup = v.InferOutput<typeof backupSchema>;

/** The message is written for the learner. */
export class BackupFileError extends Error {}

export function serializeBackup(backup: Backup): string {
  const settings = v.parse(backupSchema.entries.settings, backup.settings);
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup, settings });
}

export function parseBackup(text: string): Backup {
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
  if (!json.success && text.includes(FORMAT_NAME)) {
    throw new BackupFileError('This backup is incomplete or damaged.');
  }
  if (!v.is(headerSchema, json.output))
    throw new BackupFileError("This file isn't a Clipband backup.");
  if (Number(json.output.version) > FORMAT_VERSION) {
    throw new BackupFileError('This backup is from a newer Clipband. Update the app first.');
  }

  const backup = v.safeParse(fileSchema, json.output, { abortEarly: true });
  if (!backup.success)
    throw new BackupFileError(`This backup is damaged at ${v.getDotPath(backup.issues[0])}.`);
  return backup.output;
}

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_SIZE_BYTES)
    throw new BackupFileError("This file is above a backup's limit of 100 MB.");
  return parseBackup(await file.readText());
}
