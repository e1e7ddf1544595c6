import {
  keepPreviousData,
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { NOTES_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import {
  deleteNote,
  findNote,
  listNoteSummaries,
  type NoteFilters,
  upsertNotes,
} from '@/lib/database/notes';
import type { Note, NoteDraft, NoteSummary } from '@/lib/notes/note';

export function useNoteSummaries(
  filters: NoteFilters,
  limit: number,
): UseQueryResult<NoteSummary[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: [NOTES_QUERY_KEY, 'summaries', filters, limit],
    queryFn: () => listNoteSummaries(database, filters, limit),
    placeholderData: keepPreviousData,
  });
}

/** Reads the note once per visit to the editor, which owns the text from then on. */
export function useEditedNote(noteId: string | undefined): UseQueryResult<Note | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['editedNote', noteId],
    queryFn: noteId === undefined ? skipToken : () => findNote(database, noteId),
    gcTime: 0,
  });
}

export function useSaveNote(): UseMutationResult<number, Error, NoteDraft> {
  return useDatabaseMutation(NOTES_QUERY_KEY, (database, draft: NoteDraft) => {
    // An edit must be newer than the stored note even if the phone's clock was set back.
    const previousUpdateMs = draft.updatedAt === undefined ? 0 : Date.parse(draft.updatedAt);
    const updatedAt = new Date(Math.max(Date.now(), previousUpdateMs + 1)).toISOString();
    return upsertNotes(database, [{ id: randomUUID(), createdAt: updatedAt, ...draft, updatedAt }]);
  });
}

export function useDeleteNote(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(NOTES_QUERY_KEY, deleteNote);
}
