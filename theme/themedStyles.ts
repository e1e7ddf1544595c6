import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once per palette, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
