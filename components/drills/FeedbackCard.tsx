import type { ReactNode } from 'react';

import { AppText, Card } from '@/components/ui';
import { type GradedBlank, scoreBlanks } from '@/lib/drills/gradeLine';
import { markWords } from '@/lib/drills/scoreSpeech';
import { splitWords } from '@/lib/text/tokenize';

import { ErrorTips } from './ErrorTips';
import { MarkedText } from './MarkedText';

interface Props {
  text: string;
  gradedBlanks: readonly GradedBlank[];
}

/** The score, the full line with its answers in bold, and why each mark was lost. */
export function FeedbackCard({ text, gradedBlanks }: Props): ReactNode {
  const { correct, total, errorTypes } = scoreBlanks(gradedBlanks);
  // In a dictation every word is an answer, so only the missed ones stand out.
  const isDictation = total === splitWords(text).length;
  const boldBlanks = gradedBlanks.filter(({ isCorrect }) => !isDictation || !isCorrect);
  return (
    <Card>
      <AppText variant="overline" color={correct === total ? 'success' : 'textMuted'}>
        {correct} / {total} correct
      </AppText>
      <MarkedText variant="subtitle" words={markWords(text, boldBlanks)} matchColor="text" />
      <ErrorTips errorTypes={errorTypes} />
    </Card>
  );
}
