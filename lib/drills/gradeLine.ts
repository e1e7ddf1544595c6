import { distance } from 'fastest-levenshtein';

import { splitWords } from '@/lib/text/tokenize';

import { alignWords } from './alignWords';
import type { Blank } from './blanks';
import type { DrillScore } from './drillResult';
import { type Grade, gradeAnswer } from './gradeAnswer';
import { isSubjectPronoun } from './inflection';

export type GradedBlank = Blank & Grade & { actualText: string };

function gradeBlank(lineWords: string[], blank: Blank, actualText: string): GradedBlank {
  const grade = gradeAnswer(blank.expectedText, actualText);
  if (grade.errorType === 'plural' && isSubjectPronoun(lineWords[blank.startIndex - 1] ?? '')) {
    return { ...blank, actualText, isCorrect: false, errorType: 'verbEnding' };
  }
  return { ...blank, actualText, ...grade };
}

/** `answers` is in the order of `blanks`. */
export function gradeBlanks(
  lineText: string,
  blanks: readonly Blank[],
  answers: readonly string[],
): GradedBlank[] {
  const lineWords = splitWords(lineText);
  return blanks.map((blank, index) => gradeBlank(lineWords, blank, answers[index]?.trim() ?? ''));
}

/** Gives each expected word at most one actual word, the most similar pairs first. */
function pairBySimilarity(expectedWords: string[], actualWords: string[]): string[] {
  const pairs = expectedWords.flatMap((expected, expectedIndex) =>
    actualWords.map((actual, actualIndex) => {
      const editCount = distance(expected.toLowerCase(), actual.toLowerCase());
      const editRatio = editCount / Math.max(expected.length, actual.length);
      return { expectedIndex, actualIndex, actual, editRatio };
    }),
  );
  pairs.sort((first, second) => first.editRatio - second.editRatio);

  const answers = expectedWords.map(() => '');
  const usedIndexes = new Set<number>();
  for (const { expectedIndex, actualIndex, actual } of pairs) {
    if (answers[expectedIndex] !== '' || usedIndexes.has(actualIndex)) continue;
    answers[expectedIndex] = actual;
    usedIndexes.add(actualIndex);
  }
  return answers;
}

/** Returns what was typed for each unmatched word of the line, by the word's index. */
function findWrongAnswers(lineWords: string[], typedWords: string[]): Map<number, string> {
  const matches = alignWords(lineWords, typedWords);
  // There is one gap before each match, and one after the last.
  const entries = [...matches, undefined].flatMap((nextMatch, matchIndex) => {
    const previousMatch = matches[matchIndex - 1];
    const gapStartIndex = previousMatch?.expected.endIndex ?? 0;
    return pairBySimilarity(
      lineWords.slice(gapStartIndex, nextMatch?.expected.startIndex),
      typedWords.slice(previousMatch?.actual.endIndex, nextMatch?.actual.startIndex),
    ).map((answer, offset) => [gapStartIndex + offset, answer] as const);
  });
  return new Map(entries);
}

/** Marks every word of the line as one blank. A missing or extra word does not shift the rest. */
export function gradeDictation(lineText: string, typedText: string): GradedBlank[] {
  const lineWords = splitWords(lineText);
  const wrongAnswers = findWrongAnswers(lineWords, splitWords(typedText));
  return lineWords.map((word, index) => {
    const blank = { startIndex: index, endIndex: index + 1, expectedText: word };
    return gradeBlank(lineWords, blank, wrongAnswers.get(index) ?? word);
  });
}

export function listMissedAnswers(gradedBlanks: readonly GradedBlank[]): string[] {
  return gradedBlanks.filter(({ isCorrect }) => !isCorrect).map(({ expectedText }) => expectedText);
}

export function scoreBlanks(gradedBlanks: readonly GradedBlank[]): DrillScore {
  const errorTypes = gradedBlanks.flatMap(({ errorType }) => errorType ?? []);
  const total = gradedBlanks.length;
  return { type: 'listen', correct: total - errorTypes.length, total, errorTypes };
}
