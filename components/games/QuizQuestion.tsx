import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, ScreenScrollView } from '@/components/ui';
import { MeaningText } from '@/components/vocabulary/MeaningText';
import { WordText } from '@/components/vocabulary/WordText';
import { buildQuizOptions } from '@/lib/games/quiz';
import { spacingScale } from '@/theme';

import { announceAnswer } from './announceAnswer';
import { AnswerTile, type AnswerTileState } from './AnswerTile';
import { PromptCard } from './PromptCard';
import type { QuestionProps } from './questionProps';

interface Props extends QuestionProps {
  distinctMeanings: readonly string[];
}

export function QuizQuestion({
  word,
  distinctMeanings,
  isLast,
  onAnswer,
  onNext,
}: Props): ReactNode {
  const [options] = useState(() => buildQuizOptions(word.meaning, distinctMeanings, Math.random));
  const [selectedOption, setSelectedOption] = useState<string | null>(null);
  const isAnswered = selectedOption !== null;

  function selectOption(option: string): void {
    const isCorrect = option === word.meaning;
    onAnswer(isCorrect, () => {
      setSelectedOption(option);
      announceAnswer(isCorrect, `Incorrect. It means: ${word.meaning}`);
    });
  }

  function getOptionState(option: string): AnswerTileState {
    if (isAnswered && option === word.meaning) return 'correct';
    return option === selectedOption ? 'incorrect' : 'idle';
  }

  return (
    <>
      <ScreenScrollView>
        <PromptCard instruction="Choose the meaning" spokenWord={word.word}>
          <WordText role="heading" word={word.word} />
        </PromptCard>
        <View aria-label="Options" style={styles.options}>
          {options.map((option) => (
            <AnswerTile
              key={option}
              label={option}
              state={getOptionState(option)}
              disabled={isAnswered}
              style={styles.option}
              onPress={() => selectOption(option)}
            >
              <MeaningText meaning={option} variant="button" longVariant="label" />
            </AnswerTile>
          ))}
        </View>
      </ScreenScrollView>
      <ButtonRow>
        <Button label={isLast ? 'See results' : 'Next'} disabled={!isAnswered} onPress={onNext} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacingScale.sm },
  option: { paddingHorizontal: spacingScale.xl },
});
