const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes every script's digits as a contiguous run from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Most words have only these letters, and can skip every rule but letter case. */
export function isAsciiWord(text: string): boolean {
  return /^[A-Za-z]+$/.test(text);
}

/** Folds letter case, accents, apostrophe and hyphen styles, digit scripts and runs of white space. */
export function normalizeText(text: string): string {
  if (isAsciiWord(text)) return text.toLowerCase();
  return text
    .replace(/[’‘ʼ´`]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‐−]/g, '-')
    .replace(/(?![0-9])\p{Nd}/gu, convertToAsciiDigit)
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .replace(/٪/g, '%')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
