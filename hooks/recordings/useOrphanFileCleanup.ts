import { useEffect } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { logFailure } from '@/lib/logging';
import { deleteOrphanFiles } from '@/lib/recordings/deletion';

export function useOrphanFileCleanup(): void {
  const database = useDatabase();
  const { recordingFiles } = useServices();
  useEffect(() => {
    deleteOrphanFiles(database, recordingFiles).catch(logFailure('deleting orphan recordings'));
  }, [database, recordingFiles]);
}
