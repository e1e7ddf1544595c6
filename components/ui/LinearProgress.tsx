import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
}

export function LinearProgress({ label, fraction, height = 8 }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.accent },
}));
