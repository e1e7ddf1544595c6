export type Tone = 'blue' | 'orange' | 'green' | 'purple' | 'red' | 'grey';

const lightColors = {
  page: '#f7f9fb',
  card: '#ffffff',
  inset: '#eceef0',
  raised: '#ffffff',
  border: '#e2e8f0',
  outline: '#8a90a0',
  text: '#191c1e',
  textSecondary: '#424754',
  textMuted: '#5b6170',
  primary: '#0058be',
  onPrimary: '#ffffff',
  activeLine: '#e8f4fc',
  accent: '#ff7a45',
  onAccent: '#341100',
  success: '#006947',
  danger: '#ba1a1a',
  onDanger: '#ffffff',
  inverse: '#2d3133',
  onInverse: '#eff1f3',
  inversePrimary: '#adc6ff',
  media: '#14181f',
  onMedia: '#ffffff',
  mediaScrim: '#000000b3',
  backdrop: '#00000066',
};

export type ColorName = keyof typeof lightColors;

export interface Palette extends Record<ColorName, string> {
  isDark: boolean;
  tones: Record<Tone, { background: string; foreground: string }>;
}

export const lightPalette: Palette = {
  ...lightColors,
  isDark: false,
  tones: {
    blue: { background: '#d8e2ff', foreground: '#004395' },
    orange: { background: '#ffdbca', foreground: '#8a3a00' },
    green: { background: '#d3f5e4', foreground: '#005236' },
    purple: { background: '#ece9ff', foreground: '#4b39c0' },
    red: { background: '#ffdad6', foreground: '#93000a' },
    grey: { background: '#eceef0', foreground: '#5b6170' },
  },
};

export const darkPalette: Palette = {
  isDark: true,
  page: '#111416',
  card: '#1d2023',
  inset: '#272a2e',
  raised: '#3a3f46',
  border: '#32363c',
  outline: '#747a88',
  text: '#e6e8ea',
  textSecondary: '#c5c9d4',
  textMuted: '#a3a9b7',
  primary: '#adc6ff',
  onPrimary: '#002e6a',
  activeLine: '#182b42',
  accent: '#ff8a5c',
  onAccent: '#341100',
  success: '#6fdcab',
  danger: '#ffb4ab',
  onDanger: '#690005',
  inverse: '#e6e8ea',
  onInverse: '#191c1e',
  inversePrimary: '#0058be',
  media: '#05070a',
  onMedia: '#ffffff',
  mediaScrim: '#000000b3',
  backdrop: '#00000099',
  tones: {
    blue: { background: '#1c3563', foreground: '#c3d5ff' },
    orange: { background: '#54280f', foreground: '#ffc4a6' },
    green: { background: '#0f3a2a', foreground: '#8fe8bf' },
    purple: { background: '#302960', foreground: '#cfc7ff' },
    red: { background: '#52161a', foreground: '#ffb4ab' },
    grey: { background: '#272a2e', foreground: '#a3a9b7' },
  },
};
