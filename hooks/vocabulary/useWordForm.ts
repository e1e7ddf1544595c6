import { useState } from 'react';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { useEditorExit } from '@/hooks/useEditorExit';
import type { MyWord, WordDraft } from '@/lib/vocabulary/myWord';
import { wordFieldsSchema, type WordFieldTexts } from '@/lib/vocabulary/wordFields';

import { useAddWord } from './useAddWord';
import { useDeleteWord, useUpdateWord } from './useMyWords';

type FieldName = keyof WordFieldTexts;

interface FieldProps {
  value: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
}

interface WordFormState {
  isSaving: boolean;
  isFinished: boolean;
  getFieldProps: (name: FieldName) => FieldProps;
  submitWord: () => void;
  deleteWord: (wordId: string) => void;
}

/** Adds a draft or edits a saved word, and leaves the screen after a successful write. */
export function useWordForm(word: WordDraft | MyWord): WordFormState {
  const addition = useAddWord();
  const update = useUpdateWord();
  const deletion = useDeleteWord();
  const initialTexts = { word: word.word, meaning: word.meaning, meaningEn: word.meaningEn ?? '' };
  const [texts, setTexts] = useState(initialTexts);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { data: isSaved, isPending: isSaving, reset: resetSave } = 'id' in word ? update : addition;
  const isDuplicate = isSaved === false;
  const isFinished = isSaved === true || deletion.isSuccess;
  const validation = v.safeParse(wordFieldsSchema, texts);
  useEditorExit({ hasChanges: !shallow(texts, initialTexts), isFinished });

  function getErrorMessage(name: FieldName): string | undefined {
    if (name === 'word' && isDuplicate) return 'This word is already in My words.';
    if (!hasSubmitted && texts[name] === '') return undefined;
    return validation.issues?.find((issue) => v.getDotPath(issue) === name)?.message;
  }

  function changeText(name: FieldName, text: string): void {
    if (name === 'word' && isDuplicate) resetSave();
    setTexts({ ...texts, [name]: text });
  }

  return {
    isSaving,
    isFinished,
    getFieldProps: (name) => ({
      value: texts[name],
      errorMessage: getErrorMessage(name),
      onChangeText: (text) => changeText(name, text),
    }),
    submitWord() {
      setHasSubmitted(true);
      if (!validation.success) return;
      if ('id' in word) update.mutate({ id: word.id, ...validation.output });
      else addition.mutate({ ...word, ...validation.output });
    },
    deleteWord: deletion.mutate,
  };
}
