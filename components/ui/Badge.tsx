import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, radii, spacingScale, type Tone, usePalette } from '@/theme';

import { AppText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: Props): ReactNode {
  const { background, foreground } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={{ color: foreground }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacingScale.sm, paddingVertical: 3, borderRadius: radii.pill },
});
