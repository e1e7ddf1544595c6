import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, LabeledInput } from '@/components/ui';
import { type Blank, selectBlanks } from '@/lib/drills/blanks';
import { gradeBlanks, type GradedBlank, gradeDictation } from '@/lib/drills/gradeLine';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { spacingScale } from '@/theme';

import { ANSWER_INPUT_PROPS } from './answerInputProps';
import { BlankForm } from './BlankForm';
import { CaptionsHint } from './CaptionsHint';
import { ExerciseLayout } from './ExerciseLayout';
import type { ExerciseProps } from './exerciseProps';
import { ReplayButton } from './ReplayButton';

const MAX_DICTATION_LENGTH = 500;

interface Props extends ExerciseProps {
  presetBlanks?: Blank[];
  onCheck: (gradedBlanks: GradedBlank[]) => void;
}

export function ListenForm({ line, presetBlanks, onCheck, onNext }: Props): ReactNode {
  const isDictation = useSettingsStore((settings) => settings.listenMode === 'dictation');
  const [blanks] = useState(() => presetBlanks ?? selectBlanks(line.text, Math.random));
  const [answers, setAnswers] = useState(() => blanks.map(() => ''));
  const [dictation, setDictation] = useState('');

  function checkAnswers(): void {
    onCheck(
      isDictation ? gradeDictation(line.text, dictation) : gradeBlanks(line.text, blanks, answers),
    );
  }

  return (
    <ExerciseLayout
      footer={
        <ButtonRow>
          <ReplayButton lineIndex={line.index} />
          <Button label="Check" onPress={checkAnswers} />
        </ButtonRow>
      }
    >
      {isDictation ? (
        <LabeledInput
          label="Type what you hear"
          multiline
          value={dictation}
          maxLength={MAX_DICTATION_LENGTH}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={setDictation}
          onSubmitEditing={checkAnswers}
          {...ANSWER_INPUT_PROPS}
        />
      ) : (
        <BlankForm
          text={line.text}
          blanks={blanks}
          answers={answers}
          onChange={setAnswers}
          onSubmit={checkAnswers}
        />
      )}
      <CaptionsHint />
      <View style={styles.options}>
        <Button
          variant="text"
          icon="keyboard"
          label={isDictation ? 'Switch to blanks' : 'Switch to dictation'}
          onPress={() => updateSettings({ listenMode: isDictation ? 'blanks' : 'dictation' })}
        />
        <Button variant="text" icon="forward-step" label="Skip line" onPress={onNext} />
      </View>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.lg,
  },
});
