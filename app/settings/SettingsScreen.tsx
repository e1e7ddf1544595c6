import type { ReactNode } from 'react';

import { RecordingSettings } from '@/components/recordings/RecordingSettings';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AdSettings } from '@/components/settings/AdSettings';
import { BackupSettings } from '@/components/settings/BackupSettings';
import { GoalSettings } from '@/components/settings/GoalSettings';
import { SubtitleSettings } from '@/components/settings/SubtitleSettings';
import { ScreenContainer, ScreenHeader, ScreenScrollView } from '@/components/ui';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScreenScrollView>
        <SubtitleSettings />
        <GoalSettings />
        <AdSettings />
        <RecordingSettings />
        <BackupSettings />
        <AboutSettings />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
