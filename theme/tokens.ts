import { PixelRatio } from 'react-native';

export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Body text follows the system text size up to 200%. Bars and badges have less room to grow. */
export const maxFontScales = { body: 2, compact: 1.3 } as const;

/** The width of a space, between words that are laid out as separate views. */
export const WORD_GAP = 5 * Math.min(PixelRatio.getFontScale(), maxFontScales.body);

export const fontFamilies = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const subtitleSizes = {
  s: { fontSize: 15, lineHeight: 23 },
  m: { fontSize: 17, lineHeight: 26 },
  l: { fontSize: 21, lineHeight: 31 },
} as const;

export const textStyles = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  screenTitle: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.5,
  },
  headerTitle: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.5,
  },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 25 },
  subtitle: { fontFamily: fontFamilies.regular, ...subtitleSizes.m },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  quote: { fontFamily: fontFamilies.italic, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textStyles;
