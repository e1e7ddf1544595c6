import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { EmphasizedText } from '@/components/shared/EmphasizedText';
import {
  AppText,
  Button,
  FormContainer,
  IconButton,
  LabeledInput,
  ScreenHeader,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWordForm } from '@/hooks/vocabulary/useWordForm';
import type { MyWord, WordDraft } from '@/lib/vocabulary/myWord';
import { MAX_MEANING_LENGTH, MAX_WORD_LENGTH } from '@/lib/vocabulary/wordFields';
import { requestConfirmation } from '@/stores/confirmationStore';

import { SavedWordCard } from './SavedWordCard';

export function WordForm({ word }: { word: WordDraft | MyWord }): ReactNode {
  const navigation = useAppNavigation();
  const meaningInput = useRef<TextInput>(null);
  const { isSaving, isFinished, getFieldProps, submitWord, deleteWord } = useWordForm(word);
  const savedWord = 'id' in word ? word : null;

  function confirmDeletion(wordId: string): void {
    requestConfirmation({
      title: `Delete “${word.word}”?`,
      message: "Its progress goes with it. You can't undo this.",
      confirmLabel: 'Delete',
      onConfirm: () => deleteWord(wordId),
    });
  }

  return (
    <>
      <ScreenHeader title={savedWord ? 'Edit word' : 'New word'} onBack={navigation.goBack}>
        {savedWord && (
          <IconButton
            icon="trash-can"
            isOutlined
            label="Delete word"
            onPress={() => confirmDeletion(savedWord.id)}
          />
        )}
      </ScreenHeader>
      <FormContainer
        submitButton={
          <Button label="Save word" isBusy={isSaving} disabled={isFinished} onPress={submitWord} />
        }
      >
        {savedWord && <SavedWordCard word={savedWord} />}
        {!savedWord && word.sourceLineText !== null && (
          <EmphasizedText text={word.sourceLineText} phrase={word.sourceForm ?? word.word} />
        )}
        <LabeledInput
          label="Word"
          placeholder="An English word or phrase"
          autoFocus={word.word === ''}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => meaningInput.current?.focus()}
          {...getFieldProps('word')}
        />
        <LabeledInput
          ref={meaningInput}
          multiline
          label="Meaning"
          placeholder="In any language"
          autoFocus={word.word !== '' && word.meaning === ''}
          autoCapitalize="none"
          submitBehavior="blurAndSubmit"
          style={styles.meaning}
          {...getFieldProps('meaning')}
        />
        <LabeledInput
          multiline
          label="English definition (optional)"
          autoCapitalize="none"
          submitBehavior="blurAndSubmit"
          style={styles.meaning}
          {...getFieldProps('meaningEn')}
        />
        <AppText variant="caption" color="textMuted">
          Up to {MAX_WORD_LENGTH} characters for the word and {MAX_MEANING_LENGTH} for each meaning.
        </AppText>
      </FormContainer>
    </>
  );
}

const styles = StyleSheet.create({
  meaning: { minHeight: 68 },
});
