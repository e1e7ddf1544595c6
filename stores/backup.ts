import type { Backup } from '@/lib/backup/backupFile';
import { mergeBackupTables, readBackupTables } from '@/lib/backup/backupTables';
import type { Database } from '@/lib/database/database';

import { insertFavourites, saveFavourites, useFavouritesStore } from './favouritesStore';
import { saveSettings, useSettingsStore } from './settingsStore';

export async function createBackup(database: Database): Promise<Backup> {
  return {
    settings: useSettingsStore.getState(),
    favourites: useFavouritesStore.getState().favourites,
    ...(await database.runTransaction(readBackupTables)),
  };
}

/** Merges all of the backup or, on a failure, none of it. */
export async function restoreBackup(
  database: Database,
  backup: Backup,
): ReturnType<typeof mergeBackupTables> {
  const previousSettings = useSettingsStore.getState();
  const previousFavourites = useFavouritesStore.getState();
  try {
    return await database.runTransaction(async (executor) => {
      const counts = await mergeBackupTables(executor, backup);
      await insertFavourites(backup.favourites);
      await saveSettings(backup.settings);
      return counts;
    });
  } catch (error) {
    await Promise.allSettled([saveSettings(previousSettings), saveFavourites(previousFavourites)]);
    throw error;
  }
}
