import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, LinearProgress } from '@/components/ui';
import type { Checklist } from '@/hooks/coach/useChecklist';
import { isItemDone } from '@/lib/coach/checklist';
import { formatExamCountdown } from '@/lib/coach/studyGoal';
import { spacingScale } from '@/theme';

interface Props extends PropsWithChildren {
  title: string;
  checklist: Checklist;
}

/** Children are the trailing action. */
export function PlanSummaryCard({
  title,
  checklist: { items, daysToExam },
  children,
}: Props): ReactNode {
  const doneCount = items.filter(isItemDone).length;
  const status = items.length > 0 ? `${doneCount} of ${items.length} done` : 'A few minutes a day';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {daysToExam === null ? status : `${status} · ${formatExamCountdown(daysToExam)}`}
          </AppText>
        </View>
        {children}
      </View>
      <LinearProgress label="Today's progress" fraction={doneCount / Math.max(1, items.length)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  text: { flex: 1 },
});
