import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { scoreBlanks } from '@/lib/drills/gradeLine';
import type { GradedQuestion } from '@/lib/listeningTest/gradeTest';
import { spacingScale } from '@/theme';

export function TestScore({ questions }: { questions: GradedQuestion[] }): ReactNode {
  const { correct, total } = scoreBlanks(questions.map(({ blank }) => blank));
  const isPerfect = correct === total;
  return (
    <Card style={styles.card}>
      <AppText
        role="heading"
        variant="display"
        color={isPerfect ? 'success' : 'primary'}
        align="center"
      >
        {correct} out of {total}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {isPerfect
          ? 'Every answer is right.'
          : 'The lines you missed come back tomorrow in Practise my mistakes.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.xs, paddingVertical: spacingScale.md },
});
