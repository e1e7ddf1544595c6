import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales, spacingScale, type Tone, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Card, TouchableCard } from './Card';

interface Props {
  label: string;
  value: string;
  tone: Tone;
  isSelected?: boolean;
  onPress?: () => void;
}

export function StatTile({ label, value, tone, isSelected, onPress }: Props): ReactNode {
  const { background, foreground } = usePalette().tones[tone];
  const tileProps = {
    'aria-label': `${label}: ${value}`,
    style: [styles.tile, isSelected && { borderColor: foreground, backgroundColor: background }],
    children: (
      <>
        <AppText
          variant="section"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={[styles.value, { color: foreground }]}
        >
          {value}
        </AppText>
        <AppText
          variant="overline"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {label}
        </AppText>
      </>
    ),
  };
  if (!onPress) return <Card accessible {...tileProps} />;
  return <TouchableCard aria-selected={isSelected} onPress={onPress} {...tileProps} />;
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.xs,
    paddingVertical: spacingScale.md,
  },
  value: { fontSize: 24, lineHeight: 32 },
});
