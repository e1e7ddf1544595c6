import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { spacingScale } from '@/theme';

import { HiddenSubtitles } from './HiddenSubtitles';
import type { WordLookupProps } from './LineWords';
import { SubtitleList } from './SubtitleList';

export function SubtitlesTab(lookupProps: WordLookupProps): ReactNode {
  const hidesSubtitles = useSettingsStore((settings) => settings.hidesSubtitles);
  const hasSeenWordHint = useSettingsStore((settings) => settings.hasSeenWordHint);
  if (hidesSubtitles) return <HiddenSubtitles />;
  return (
    <>
      {!hasSeenWordHint && (
        <View style={styles.hint}>
          <Notice icon="hand-pointer" tone="purple" message="Hold any word to see its meaning.">
            <Button
              variant="text"
              label="Got it"
              onPress={() => updateSettings({ hasSeenWordHint: true })}
            />
          </Notice>
        </View>
      )}
      <SubtitleList {...lookupProps} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.xs },
});
