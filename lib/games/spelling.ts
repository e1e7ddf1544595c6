import type { RandomSource } from '@/lib/random';

import { shuffleOutOfOrder } from './shuffleOutOfOrder';

export const MIN_LETTER_COUNT = 3;
export const MAX_LETTER_COUNT = 15;

/** In lower case, because a capital would reveal the first tile. */
function splitLetters(word: string): string[] {
  return [...word.normalize().toLowerCase()];
}

/** Complete uses single words that consist of letters only. */
export function isSpellable(word: string): boolean {
  const letters = splitLetters(word);
  return (
    letters.length >= MIN_LETTER_COUNT &&
    letters.length <= MAX_LETTER_COUNT &&
    letters.every((letter) => /\p{L}/u.test(letter))
  );
}

export function buildLetterTiles(word: string, random: RandomSource): string[] {
  return shuffleOutOfOrder(splitLetters(word), random);
}

export function isCorrectSpelling(word: string, letters: readonly string[]): boolean {
  return letters.join('') === splitLetters(word).join('');
}
