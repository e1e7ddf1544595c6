import type { ReactNode } from 'react';

import { Button, ListRow } from '@/components/ui';
import { useBackupExport, useBackupRestore, useWordsExport } from '@/hooks/backup/useBackup';

import { SettingsSection } from './SettingsSection';

export function BackupSettings(): ReactNode {
  const backupExport = useBackupExport();
  const backupRestore = useBackupRestore();
  const wordsExport = useWordsExport();
  return (
    <SettingsSection title="Backup">
      <ListRow
        icon="box-archive"
        tone="blue"
        title="Your data stays on this phone"
        description="A backup file holds your words, notes, favourites, results and settings. Recordings are not included."
      />
      <Button
        variant="outline"
        icon="file-export"
        label="Export backup"
        isBusy={backupExport.isPending}
        onPress={() => backupExport.mutate()}
      />
      <Button
        variant="outline"
        icon="file-import"
        label="Restore backup"
        isBusy={backupRestore.isPending}
        onPress={() => backupRestore.mutate()}
      />
      <Button
        variant="text"
        label="Export words for Anki or a spreadsheet"
        isBusy={wordsExport.isPending}
        onPress={() => wordsExport.mutate()}
      />
    </SettingsSection>
  );
}
