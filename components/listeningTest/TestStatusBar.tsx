import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, LinearProgress } from '@/components/ui';
import { createThemedStyles, maxFontScales, spacingScale } from '@/theme';

interface Props extends PropsWithChildren {
  status: string;
  /** From 0 to 1. */
  fraction: number;
}

/** One low row, so that a question stays visible above the keyboard. Children are its action. */
export function TestStatusBar({ status, fraction, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <AppText variant="label" maxFontSizeMultiplier={maxFontScales.compact} style={styles.text}>
          {status}
        </AppText>
        <LinearProgress label="Time used" fraction={fraction} height={4} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.lg,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xs + 2,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  status: { flex: 1, gap: spacingScale.xs },
  text: { fontVariant: ['tabular-nums'] },
}));
