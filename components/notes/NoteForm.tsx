import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { VideoTitle } from '@/components/catalogue/VideoTitle';
import {
  AppText,
  Button,
  Card,
  FormContainer,
  IconButton,
  LabeledInput,
  ScreenHeader,
  SwitchRow,
} from '@/components/ui';
import { useDeleteNote, useSaveNote } from '@/hooks/notes/useNotes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorExit } from '@/hooks/useEditorExit';
import { getNoteLength, MAX_NOTE_LENGTH, type NoteDraft, noteTextSchema } from '@/lib/notes/note';
import { formatDuration } from '@/lib/text/format';
import { requestConfirmation } from '@/stores/confirmationStore';

export function NoteForm({ note }: { note: NoteDraft }): ReactNode {
  const navigation = useAppNavigation();
  const saveNote = useSaveNote();
  const deleteNote = useDeleteNote();
  const [text, setText] = useState(note.text);
  const [timestampMs, setTimestampMs] = useState(note.timestampMs);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { id, videoId } = note;
  const validation = v.safeParse(noteTextSchema, text);
  const length = getNoteLength(text);
  useEditorExit({
    hasChanges: text.trim() !== note.text || timestampMs !== note.timestampMs,
    isFinished: saveNote.isSuccess || deleteNote.isSuccess,
  });

  function submitNote(): void {
    setHasSubmitted(true);
    if (validation.success) saveNote.mutate({ ...note, timestampMs, text: validation.output });
  }

  function confirmDeletion(noteId: string): void {
    requestConfirmation({
      title: 'Delete this note?',
      message: "You can't undo this.",
      confirmLabel: 'Delete',
      onConfirm: () => deleteNote.mutate(noteId),
    });
  }

  return (
    <>
      <ScreenHeader title={id === undefined ? 'New note' : 'Edit note'} onBack={navigation.goBack}>
        {id !== undefined && (
          <IconButton
            icon="trash-can"
            isOutlined
            label="Delete note"
            onPress={() => confirmDeletion(id)}
          />
        )}
      </ScreenHeader>
      <FormContainer
        submitButton={
          <Button
            label="Save note"
            isBusy={saveNote.isPending}
            disabled={saveNote.isSuccess}
            onPress={submitNote}
          />
        }
      >
        <LabeledInput
          multiline
          label="Note"
          placeholder="A phrase, a tip, a question…"
          autoFocus={id === undefined}
          value={text}
          onChangeText={setText}
          errorMessage={hasSubmitted || length > 0 ? validation.issues?.[0].message : undefined}
          style={styles.input}
        />
        <AppText
          variant="caption"
          color={length > MAX_NOTE_LENGTH ? 'danger' : 'textMuted'}
          align="right"
        >
          {length.toLocaleString('en')} / {MAX_NOTE_LENGTH.toLocaleString('en')}
        </AppText>
        {videoId !== null && (
          <Card>
            <AppText variant="caption" color="textMuted">
              <VideoTitle videoId={videoId} />
            </AppText>
            {note.timestampMs !== null && (
              <SwitchRow
                icon="clock"
                tone="blue"
                title={`Link to ${formatDuration(note.timestampMs)}`}
                description="Tapping the note opens the video there"
                value={timestampMs !== null}
                onChange={(isLinked) => setTimestampMs(isLinked ? note.timestampMs : null)}
              />
            )}
          </Card>
        )}
      </FormContainer>
    </>
  );
}

const styles = StyleSheet.create({
  // A long note scrolls inside the field, which keeps the caret above a small phone's keyboard.
  input: { height: 200 },
});
