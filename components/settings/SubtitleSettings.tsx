import type { ReactNode } from 'react';

import { LanguageRow } from '@/components/translation/LanguageRow';
import { TranslationsSwitch } from '@/components/translation/TranslationsSwitch';
import { AppText, ListRow, SegmentedControl } from '@/components/ui';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { SettingsSection } from './SettingsSection';

const FONT_SIZE_CHOICES = [
  { value: 's', label: 'Small' },
  { value: 'm', label: 'Medium' },
  { value: 'l', label: 'Large' },
] as const;

export function SubtitleSettings(): ReactNode {
  const fontSize = useSettingsStore((settings) => settings.fontSize);
  const textStyle = useSubtitleTextStyle();
  return (
    <SettingsSection title="Subtitles">
      <LanguageRow />
      <TranslationsSwitch />
      <ListRow icon="text-height" tone="purple" title="Subtitle size" />
      <SegmentedControl
        choices={FONT_SIZE_CHOICES}
        value={fontSize}
        onChange={(value) => updateSettings({ fontSize: value })}
      />
      <AppText color="textSecondary" align="center" style={textStyle}>
        Subtitles look like this.
      </AppText>
    </SettingsSection>
  );
}
