import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui';
import { useRoundAnswers } from '@/hooks/games/useRoundAnswers';
import { useStopwatch } from '@/hooks/games/useStopwatch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Round } from '@/lib/games/round';
import { formatDuration } from '@/lib/text/format';
import { spacingScale } from '@/theme';

import { FlashcardQuestion } from './FlashcardQuestion';
import { GameHeader } from './GameHeader';
import { MatchBoard } from './MatchBoard';
import { QuizQuestion } from './QuizQuestion';
import { type RoundActions, RoundSummary } from './RoundSummary';
import { SpellingQuestion } from './SpellingQuestion';

/** Lets the last pair fade out, and keeps a double tap off the summary's buttons. */
const SUMMARY_DELAY_MS = 400;
const QUESTION_COMPONENTS = {
  flashcards: FlashcardQuestion,
  complete: SpellingQuestion,
  quiz: QuizQuestion,
};

interface Props extends RoundActions {
  round: Round;
}

export function RoundView({
  round: { kind, words, distinctMeanings },
  ...actions
}: Props): ReactNode {
  const { results, isSaving, submitAnswer } = useRoundAnswers(kind);
  const [completedCount, setCompletedCount] = useState(0);
  const isFinished = completedCount === words.length && !isSaving;
  const elapsedMs = useStopwatch(!isFinished);
  const isSummaryVisible = useDebouncedValue(isFinished, SUMMARY_DELAY_MS);
  const questionIndex = Math.min(completedCount, words.length - 1);

  function renderGame(): ReactNode {
    if (kind === 'match')
      return <MatchBoard words={words} onAnswer={submitAnswer} onProgress={setCompletedCount} />;
    const Question = QUESTION_COMPONENTS[kind];
    const word = words[questionIndex];
    if (!word) return null;
    return (
      <Question
        key={questionIndex}
        word={word}
        distinctMeanings={distinctMeanings}
        isLast={questionIndex === words.length - 1}
        onAnswer={(isCorrect, onSaved) =>
          submitAnswer({ questionIndex, word, isCorrect }, { onSaved })
        }
        onNext={() => setCompletedCount(questionIndex + 1)}
      />
    );
  }

  if (isSummaryVisible) {
    return (
      <>
        <GameHeader kind={kind} />
        <RoundSummary results={results} elapsedMs={elapsedMs} {...actions} />
      </>
    );
  }
  return (
    <>
      <GameHeader
        kind={kind}
        status={
          kind === 'match' ? formatDuration(elapsedMs) : `${questionIndex + 1} / ${words.length}`
        }
      />
      <View style={styles.progress}>
        <LinearProgress label="Round progress" fraction={completedCount / words.length} />
      </View>
      {renderGame()}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg },
});
