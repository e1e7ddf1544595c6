import { toWords, toWordsOrdinal } from 'number-to-words';

const SCALES = [1e2, 1e3, 1e6, 1e9, 1e12];
const TENS = [20, 30, 40, 50, 60, 70, 80, 90];
const SINGLE_WORD_VALUES = [...Array(20).keys(), ...TENS, ...SCALES];

function indexByWord(values: number[], spell: (value: number) => string): Map<string, number> {
  return new Map(values.map((value) => [spell(value).replace(/^one /, ''), value]));
}

export const CARDINAL_VALUES = indexByWord(SINGLE_WORD_VALUES, toWords);
export const SCALE_VALUES = indexByWord(SCALES, toWords);

/** Maps `third` to `three`. */
export const CARDINALS_BY_ORDINAL = new Map(
  [...CARDINAL_VALUES].map(([word, value]) => [toWordsOrdinal(value).replace(/^one /, ''), word]),
);

export const DIGIT_VALUES = new Map([
  ...indexByWord([...Array(10).keys()], toWords),
  ...['oh', 'o', 'nought', 'naught'].map((word) => [word, 0] as const),
]);

/** Spells an integer with spaces only, and without `and`. */
export function spellCardinal(value: number): string {
  return toWords(value).replace(/[-, ]+/g, ' ');
}
