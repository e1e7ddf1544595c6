import type { ReactNode } from 'react';

import { GoalFields } from '@/components/coach/GoalFields';
import { ReminderRows } from '@/components/coach/ReminderRows';
import { Card, ScreenContainer, ScreenHeader, ScreenScrollView } from '@/components/ui';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function StudyGoalScreen({ navigation }: StackScreenProps<'StudyGoal'>): ReactNode {
  return (
    <ScreenContainer>
      <ScreenHeader title="Study goal" onBack={navigation.goBack} />
      <ScreenScrollView>
        <Card>
          <GoalFields />
        </Card>
        <Card>
          <ReminderRows />
        </Card>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
