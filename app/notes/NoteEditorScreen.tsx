import type { ReactNode } from 'react';

import { NoteForm } from '@/components/notes/NoteForm';
import { ErrorState, ScreenContainer, ScreenHeader, Skeleton } from '@/components/ui';
import { useEditedNote } from '@/hooks/notes/useNotes';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function NoteEditorScreen({ navigation, route }: StackScreenProps<'NoteEditor'>): ReactNode {
  const { noteId, videoId = null, timestampMs = null } = route.params ?? {};
  const { data: storedNote, isLoading, refetch } = useEditedNote(noteId);
  const note = noteId === undefined ? { videoId, timestampMs, text: '' } : storedNote;

  if (!note) {
    return (
      <ScreenContainer>
        <ScreenHeader title="Edit note" onBack={navigation.goBack} />
        {isLoading ? (
          <Skeleton blockCount={1} blockHeight={200} />
        ) : (
          <ErrorState
            title="Couldn't open this note"
            message="Please try again."
            onRetry={refetch}
          />
        )}
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer>
      <NoteForm note={note} />
    </ScreenContainer>
  );
}
