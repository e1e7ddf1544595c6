import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TranslationsSwitch } from '@/components/translation/TranslationsSwitch';
import { AppText, BottomSheet, Button, ButtonRow, SwitchRow } from '@/components/ui';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { spacingScale } from '@/theme';

import { SpeedPicker } from './SpeedPicker';

export function PlaybackOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const pausesAfterLine = useSettingsStore((settings) => settings.pausesAfterLine);
  const hidesSubtitles = useSettingsStore((settings) => settings.hidesSubtitles);
  return (
    <BottomSheet label="Playback options" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="overline" color="textMuted">
          Speed
        </AppText>
        <SpeedPicker />
        <SwitchRow
          icon="circle-pause"
          tone="orange"
          title="Pause after each line"
          description="Gives you time to repeat it aloud"
          value={pausesAfterLine}
          onChange={(value) => updateSettings({ pausesAfterLine: value })}
        />
        <SwitchRow
          icon="eye-slash"
          tone="purple"
          title="Hide subtitles"
          description="Listen first, then check"
          value={hidesSubtitles}
          onChange={(value) => updateSettings({ hidesSubtitles: value })}
        />
        <TranslationsSwitch />
      </ScrollView>
      <ButtonRow>
        <Button variant="outline" label="Done" onPress={onClose} />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.xs, paddingHorizontal: spacingScale.lg },
});
