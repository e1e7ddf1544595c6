import { DefaultTheme, type Theme } from '@react-navigation/native';

import type { Palette } from './palettes';

export function buildNavigationTheme({
  isDark,
  primary,
  page,
  card,
  text,
  border,
  accent,
}: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background: page, card, text, border, notification: accent },
  };
}
