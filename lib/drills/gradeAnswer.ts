import { distance } from 'fastest-levenshtein';

import { splitWords } from '@/lib/text/tokenize';

import { areWordsEquivalent } from './alignWords';
import type { ErrorType } from './errorTypes';
import { areFormsOfOneNoun, areFormsOfOneVerb } from './inflection';
import { containsNumber } from './numbers/numberSpans';
import { splitTerms } from './terms';
import { isContraction } from './wordClasses';

export type Grade =
  { isCorrect: true; errorType?: undefined } | { isCorrect: false; errorType: ErrorType };

const LETTERS_PER_TYPO = 3;
const MAX_TYPO_COUNT = 3;

function isMisspelling(expected: string, actual: string): boolean {
  if (/[^\p{L}'-]/u.test(expected + actual)) return false;
  const editCount = distance(expected, actual);
  const isTransposition =
    editCount === 2 && [...expected].sort().join() === [...actual].sort().join();
  const maxEditCount = Math.min(
    MAX_TYPO_COUNT,
    Math.max(expected.length, actual.length) / LETTERS_PER_TYPO,
  );
  return isTransposition || editCount <= maxEditCount;
}

function classifyError(expectedWords: string[], actualWords: string[]): ErrorType {
  if (actualWords.length === 0) return 'omission';
  const expectedTerms = expectedWords.flatMap(splitTerms);
  const actualTerms = actualWords.flatMap(splitTerms);
  const missingTerms = expectedTerms.filter((term) => !actualTerms.includes(term));
  const extraTerms = actualTerms.filter((term) => !expectedTerms.includes(term));
  const [missingText, extraText] = [missingTerms.join(''), extraTerms.join('')];
  const expectsNumber = containsNumber(expectedTerms);

  if (expectsNumber && (!missingText || !extraText || containsNumber(extraTerms))) return 'number';
  if (!missingText) return 'substitution';
  if (!extraText) return 'omission';
  if (isContraction(missingText) && extraTerms.length > 1) return 'substitution';
  if (isContraction(extraText) && missingTerms.length > 1) return 'substitution';
  if (missingText === extraText) return 'spelling';
  if (areFormsOfOneNoun(missingText, extraText)) return 'plural';
  if (areFormsOfOneVerb(missingText, extraText)) return 'verbEnding';
  if (isMisspelling(missingText, extraText)) return 'spelling';
  // The terms are in US spelling, from which a misspelled UK word is further.
  if (isMisspelling(expectedWords.join('').toLowerCase(), extraText)) return 'spelling';
  return expectsNumber ? 'number' : 'substitution';
}

/** Marks one answer as the exam does. */
export function gradeAnswer(expectedText: string, actualText: string): Grade {
  const [expectedWords, actualWords] = [splitWords(expectedText), splitWords(actualText)];
  if (areWordsEquivalent(expectedWords, actualWords)) return { isCorrect: true };
  return { isCorrect: false, errorType: classifyError(expectedWords, actualWords) };
}
