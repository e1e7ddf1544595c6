import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useChecklist } from '@/hooks/coach/useChecklist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type ChecklistItem, isItemDone } from '@/lib/coach/checklist';
import { MIN_TOUCH_SIZE, spacingScale } from '@/theme';

import { PlanSummaryCard } from './PlanSummaryCard';

function getActionLabel(items: ChecklistItem[]): string {
  if (items.every((item) => item.completedFraction === 0)) return 'Start';
  return items.every(isItemDone) ? 'View' : 'Continue';
}

export function TodayCard(): ReactNode {
  const navigation = useAppNavigation();
  const checklist = useChecklist();
  const label = getActionLabel(checklist.items);
  return (
    <View style={styles.container}>
      <PlanSummaryCard title="Today's practice" checklist={checklist}>
        <Button
          label={label}
          aria-label={`${label} today's practice`}
          style={styles.button}
          onPress={() => navigation.navigate('DailyPlan')}
        />
      </PlanSummaryCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.xs },
  button: { minHeight: MIN_TOUCH_SIZE },
});
