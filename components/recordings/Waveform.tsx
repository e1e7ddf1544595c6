import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

export const WAVEFORM_BAR_COUNT = 40;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;

/** Draws one bar per level from 0 to 1. */
export function Waveform({ label, levels }: { label: string; levels: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: palette.accent },
}));
