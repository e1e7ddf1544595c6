import { normalizeText } from '@/lib/text/normalize';

/** Hebrew and Arabic vowel marks, which people rarely type. */
const VOWEL_MARK_PATTERN = /[\u0591-\u05c7\u064b-\u065f\u0670]/g;

/** Folds more than `normalizeText`. Upper case also unifies `ß` and `ss`, `ς` and `σ`, `ı` and `i`. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .toUpperCase()
    .replace(VOWEL_MARK_PATTERN, '')
    .replaceAll('Đ', 'D')
    .replaceAll('Ł', 'L')
    .replaceAll('Ø', 'O');
}
