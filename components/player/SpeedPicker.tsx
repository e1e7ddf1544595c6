import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui';
import { PLAYBACK_RATES } from '@/lib/settings/settings';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const RATE_CHOICES = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

export function SpeedPicker(): ReactNode {
  const playbackRate = useSettingsStore((settings) => settings.playbackRate);
  return (
    <ChipGroup
      label="Speed"
      choices={RATE_CHOICES}
      value={playbackRate}
      onChange={(rate) => updateSettings({ playbackRate: rate })}
    />
  );
}
