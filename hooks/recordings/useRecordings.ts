import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { RECORDINGS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/hooks/useServices';
import type { SubtitleLine } from '@/lib/api/types';
import { findLatestRecording, insertRecording, listRecordings } from '@/lib/database/recordings';
import { deleteRecordings } from '@/lib/recordings/deletion';
import type { Recording } from '@/lib/recordings/recording';
import { formatCount } from '@/lib/text/format';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

export function useRecordings(): UseQueryResult<Recording[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, 'all'],
    queryFn: () => listRecordings(database),
  });
}

export function useLatestRecording(line: SubtitleLine): Recording | null {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, 'latest', line],
    queryFn: () => findLatestRecording(database, line),
  });
  return data ?? null;
}

export function useSaveRecording(): (recording: Recording) => void {
  const { mutate } = useDatabaseMutation(RECORDINGS_QUERY_KEY, insertRecording);
  return (recording) => mutate(recording, { onSuccess: () => showToast('Recording saved') });
}

/** Returns a function that asks for confirmation, then deletes recordings with their files. */
export function useConfirmDeletion(): (recordings: Recording[], onDeleted?: () => void) => void {
  const { recordingFiles } = useServices();
  const { mutate } = useDatabaseMutation(RECORDINGS_QUERY_KEY, (database, input: Recording[]) =>
    deleteRecordings(database, recordingFiles, input),
  );
  return (recordings, onDeleted) =>
    requestConfirmation({
      title: `Delete ${formatCount(recordings.length, 'recording')}?`,
      message: "The audio is removed from your phone. This can't be undone.",
      confirmLabel: 'Delete',
      onConfirm: () => mutate(recordings, { onSuccess: onDeleted }),
    });
}
