import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ScreenHeader } from '@/components/ui';
import { useSettingsStore } from '@/stores/settingsStore';
import { spacingScale } from '@/theme';

interface Props {
  title: string;
  onClose: () => void;
  onSpeedPress: () => void;
}

export function DrillHeader({ title, onClose, onSpeedPress }: Props): ReactNode {
  const playbackRate = useSettingsStore((settings) => settings.playbackRate);
  return (
    <ScreenHeader title={title} onClose={onClose}>
      <View style={styles.speed}>
        <Chip
          label={`${playbackRate}×`}
          aria-label={`Speed: ${playbackRate}×`}
          onPress={onSpeedPress}
        />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  speed: { paddingRight: spacingScale.md },
});
