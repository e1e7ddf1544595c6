import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankSentence } from '@/components/drills/BlankSentence';
import { ErrorTips } from '@/components/drills/ErrorTips';
import { GradedAnswer } from '@/components/drills/GradedAnswer';
import { ReplayButton } from '@/components/drills/ReplayButton';
import { AppText, Card, ListRow } from '@/components/ui';
import type { SubtitleLine } from '@/lib/api/types';
import { type GradedQuestion, WORD_LIMIT } from '@/lib/listeningTest/gradeTest';
import { formatExcerpt } from '@/lib/listeningTest/listeningTest';
import { MIN_TOUCH_SIZE, spacingScale } from '@/theme';

interface Props {
  question: GradedQuestion;
  questionNumber: number;
  /** Undefined when a correction has removed the question's line from the subtitles. */
  currentLine: SubtitleLine | undefined;
}

export function QuestionResult({ question, questionNumber, currentLine }: Props): ReactNode {
  const { line, blank, isOverWordLimit } = question;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="overline"
          color={blank.isCorrect ? 'success' : 'textMuted'}
        >
          Question {questionNumber} · {blank.isCorrect ? '1 mark' : 'No mark'}
        </AppText>
        {currentLine && (
          <ReplayButton
            variant="text"
            aria-label={`Replay question ${questionNumber}`}
            lineIndex={currentLine.index}
          />
        )}
      </View>
      <BlankSentence
        text={formatExcerpt(line.text)}
        blanks={[blank]}
        renderBlank={() => <GradedAnswer blank={blank} />}
      />
      {!blank.isCorrect && (
        <>
          <AppText variant="bodyStrong" color="success">
            Answer: {blank.expectedText}
          </AppText>
          {isOverWordLimit ? (
            <ListRow
              icon="lightbulb"
              tone="orange"
              title="Over the word limit"
              description={`More than ${WORD_LIMIT} loses the mark, even with the right word in it.`}
            />
          ) : (
            <ErrorTips errorTypes={[blank.errorType]} />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacingScale.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
});
