import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { BackupFileError, readBackupFile, serializeBackup } from '@/lib/backup/backupFile';
import { formatWordsCsv } from '@/lib/backup/wordsCsv';
import type { Database } from '@/lib/database/database';
import { listAllMyWords } from '@/lib/database/myWords';
import { formatLocalDate } from '@/lib/localDate';
import type { TextFile } from '@/lib/services/files/fileExchange';
import { formatCount } from '@/lib/text/format';
import { createBackup, restoreBackup } from '@/stores/backup';
import { showToast } from '@/stores/toastStore';

type BackupMutation = UseMutationResult<void, Error, void>;

function useFileExport(
  buildFile: (database: Database, today: string) => Promise<TextFile>,
): BackupMutation {
  const database = useDatabase();
  const { fileExchange } = useServices();
  return useMutation({
    mutationFn: async () =>
      fileExchange.shareFile(await buildFile(database, formatLocalDate(new Date()))),
    onError: () => showToast("Couldn't export. Check that your phone has free space."),
  });
}

export function useBackupExport(): BackupMutation {
  return useFileExport(async (database, today) => ({
    name: `clipband-backup-${today}.json`,
    mimeType: 'application/json',
    content: serializeBackup(await createBackup(database)),
  }));
}

export function useWordsExport(): BackupMutation {
  return useFileExport(async (database, today) => ({
    name: `clipband-words-${today}.csv`,
    mimeType: 'text/csv',
    content: formatWordsCsv(await listAllMyWords(database)),
  }));
}

export function useBackupRestore(): BackupMutation {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { fileExchange } = useServices();
  return useMutation({
    mutationFn: async () => {
      const file = await fileExchange.pickFile();
      if (!file) return;
      const { wordCount, noteCount } = await restoreBackup(database, await readBackupFile(file));
      showToast(
        `Backup restored. Added ${formatCount(wordCount, 'word')} and ${formatCount(noteCount, 'note')}.`,
      );
      void queryClient.invalidateQueries();
    },
    onError: (error) => {
      const cause =
        error instanceof BackupFileError ? error.message : "Couldn't restore this file.";
      showToast(`${cause} Nothing was changed.`);
    },
  });
}
