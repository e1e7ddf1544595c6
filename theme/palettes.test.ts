import { darkPalette, lightPalette } from './palettes';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', 'primary', 'success', 'danger'];
const SURFACE_COLORS = ['page', 'card', 'inset', 'activeLine'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ['primary', 'raised'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['inversePrimary', 'inverse'],
  ['onMedia', 'media'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(COLOR_PAIRS)('meets WCAG AA for %s on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(palette.tones))('meets WCAG AA for the %s tone', (_tone, colors) => {
    expect(getContrastRatio(colors.foreground, colors.background)).toBeGreaterThanOrEqual(4.5);
  });
});
