import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { createThemedStyles, radii, spacingScale } from '@/theme';

interface Props {
  blockCount?: number;
  blockHeight?: number;
  /** With a width, the blocks form a row instead of a column. */
  blockWidth?: DimensionValue;
}

export function Skeleton({ blockCount = 4, blockHeight = 72, blockWidth }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, blockWidth !== undefined && styles.row]}
    >
      {Array.from({ length: blockCount }, (_, index) => (
        <View key={index} style={[styles.block, { width: blockWidth, height: blockHeight }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: {
    gap: spacingScale.md,
    overflow: 'hidden',
    paddingHorizontal: spacingScale.lg,
    flexShrink: 1,
  },
  row: { flexDirection: 'row' },
  block: { borderRadius: radii.control, backgroundColor: palette.inset },
}));
