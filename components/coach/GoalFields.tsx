import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipGroup, ListRow } from '@/components/ui';
import { DAILY_MINUTE_OPTIONS, TARGET_BANDS } from '@/lib/settings/settings';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { ExamDateRow } from './ExamDateRow';

const BAND_CHOICES = TARGET_BANDS.map((band) => ({
  value: band,
  label: String(band),
}));
const MINUTE_CHOICES = DAILY_MINUTE_OPTIONS.map((minutes) => ({
  value: minutes,
  label: String(minutes),
}));

export function GoalFields(): ReactNode {
  const targetBand = useSettingsStore((settings) => settings.targetBand);
  const dailyMinutes = useSettingsStore((settings) => settings.dailyMinutes);
  return (
    <>
      <ExamDateRow />
      <View>
        <ListRow icon="bullseye" tone="purple" title="Target band" />
        <ChipGroup
          label="Target band"
          columnCount={4}
          choices={BAND_CHOICES}
          value={targetBand}
          onChange={(band) => updateSettings({ targetBand: band === targetBand ? null : band })}
        />
      </View>
      <View>
        <ListRow icon="stopwatch" tone="green" title="Minutes a day" />
        <ChipGroup
          label="Minutes a day"
          columnCount={5}
          choices={MINUTE_CHOICES}
          value={dailyMinutes}
          onChange={(minutes) => updateSettings({ dailyMinutes: minutes })}
        />
      </View>
    </>
  );
}
