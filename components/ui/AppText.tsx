import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, maxFontScales, textStyles, type TextVariant, usePalette } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.body}
      style={[styles[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(textStyles);
