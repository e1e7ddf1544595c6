import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacingScale } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacingScale.sm,
    padding: spacingScale.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
