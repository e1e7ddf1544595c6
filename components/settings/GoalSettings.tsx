import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { SettingsSection } from './SettingsSection';

export function GoalSettings(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <SettingsSection title="Exam">
      <ListRow
        icon="bullseye"
        tone="orange"
        title="Study goal"
        description="Band, exam date, minutes and reminder"
        onPress={() => navigation.navigate('StudyGoal')}
      />
    </SettingsSection>
  );
}
