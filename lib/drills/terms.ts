import { isAsciiWord, normalizeText } from '@/lib/text/normalize';

import { convertToUsSpelling } from './spelling';

const DOTTED_ABBREVIATION_PATTERN = /^[a-z](\.[a-z])+$/;
/** The position between a number and its unit in `9am` or `5%`, but not in `3rd` or `1990s`. */
const UNIT_BOUNDARY_PATTERN = /(?<=\d)(?!(?:st|nd|rd|th|s)\b)(?=[a-z%\p{Sc}])/gu;

/**
 * Splits a word into terms, the normalized parts that answers are compared by: `Part-time` has
 * `part` and `time`, `£5` has `£` and `5`, and `9a.m` has `9` and `am`.
 */
export function splitTerms(word: string): string[] {
  if (isAsciiWord(word)) return [convertToUsSpelling(word.toLowerCase())];
  return normalizeText(word)
    .replace(/^-/, 'minus ')
    .replace(/^\./, '0.')
    .replace(/^\p{Sc}/u, '$& ')
    .replace(/(?<=\d)'s$/, 's')
    .replace(/(?<=[a-z])(?=\d)/g, ' ')
    .replace(UNIT_BOUNDARY_PATTERN, ' ')
    .split(/[- ]+/)
    .map((term) => (DOTTED_ABBREVIATION_PATTERN.test(term) ? term.replaceAll('.', '') : term))
    .map(convertToUsSpelling);
}
