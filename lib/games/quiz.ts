import { type RandomSource, shuffleItems } from '@/lib/random';
import { isSameMeaning } from '@/lib/vocabulary/meanings';
import type { MyWord } from '@/lib/vocabulary/myWord';

export const QUIZ_QUESTION_COUNT = 10;
export const QUIZ_OPTION_COUNT = 4;

/** Returns one word per question: every word before any repeat, and no consecutive repeat. */
export function buildQuizSequence(words: readonly MyWord[], random: RandomSource): MyWord[] {
  const sequence: MyWord[] = [];
  while (words.length > 0 && sequence.length < QUIZ_QUESTION_COUNT) {
    const cycle = shuffleItems(words, random);
    if (cycle[0] === sequence.at(-1)) cycle.reverse();
    sequence.push(...cycle);
  }
  return sequence.slice(0, QUIZ_QUESTION_COUNT);
}

export function buildQuizOptions(
  correctMeaning: string,
  distinctMeanings: readonly string[],
  random: RandomSource,
): string[] {
  const candidates = distinctMeanings.filter((meaning) => !isSameMeaning(meaning, correctMeaning));
  const distractors = shuffleItems(candidates, random).slice(0, QUIZ_OPTION_COUNT - 1);
  return shuffleItems([correctMeaning, ...distractors], random);
}
