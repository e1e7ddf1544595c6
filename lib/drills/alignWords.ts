import { findNumberSpans, type NumberSpan } from './numbers/numberSpans';
import { isAcceptedTerm } from './spelling';
import { splitTerms } from './terms';

/** Consecutive words of a text. `endIndex` is exclusive. */
export interface WordRange {
  startIndex: number;
  endIndex: number;
}

/** Words that count as equal. The ranges differ in length for `twenty five pounds` and `£25`. */
export interface AlignedRanges {
  expected: WordRange;
  actual: WordRange;
}

type IndexPair = [expectedIndex: number, actualIndex: number];

interface Term {
  text: string;
  wordIndex: number;
  isWordEnd: boolean;
  numberSpans: NumberSpan[];
}

/** The best alignment of two suffixes, as a linked list. */
interface Alignment {
  matchedCount: number;
  ranges: AlignedRanges;
  rest: Alignment | undefined;
}

function buildTerms(words: readonly string[]): Term[] {
  const terms = words.flatMap((word, wordIndex) =>
    splitTerms(word).map((text, index, { length }) => ({
      text,
      wordIndex,
      isWordEnd: index === length - 1,
    })),
  );
  const texts = terms.map(({ text }) => text);
  return terms.map((term, index) => ({ ...term, numberSpans: findNumberSpans(texts, index) }));
}

function listWordStarts(terms: Term[]): number[] {
  return [...terms.keys()].filter((index) => terms[index - 1]?.isWordEnd ?? true);
}

/** Returns the term indexes after each equal term or equal number that starts at the given ones. */
function findTermMatchEnds(
  expected: Term[],
  actual: Term[],
  [expectedIndex, actualIndex]: IndexPair,
): IndexPair[] {
  const [expectedTerm, actualTerm] = [expected[expectedIndex], actual[actualIndex]];
  if (!expectedTerm || !actualTerm) return [];

  const termEnds: IndexPair[] = [];
  if (isAcceptedTerm(expectedTerm.text, actualTerm.text)) {
    termEnds.push([expectedIndex + 1, actualIndex + 1]);
  }
  for (const { forms, endIndex } of expectedTerm.numberSpans) {
    for (const actualSpan of actualTerm.numberSpans) {
      if (actualSpan.forms.some((form) => forms.includes(form))) {
        termEnds.push([endIndex, actualSpan.endIndex]);
      }
    }
  }
  return termEnds;
}

/** Follows matching terms until both texts end a word, and returns the word indexes after it. */
function findWordMatchEnds(expected: Term[], actual: Term[], termStarts: IndexPair): IndexPair[] {
  const wordEnds: IndexPair[] = [];
  // A map visits the entries that are added while it is iterated, and each key once.
  const pendingStarts = new Map([[termStarts.join(), termStarts]]);
  for (const starts of pendingStarts.values()) {
    for (const ends of findTermMatchEnds(expected, actual, starts)) {
      const [expectedTerm, actualTerm] = [expected[ends[0] - 1], actual[ends[1] - 1]];
      if (expectedTerm?.isWordEnd && actualTerm?.isWordEnd) {
        wordEnds.push([expectedTerm.wordIndex + 1, actualTerm.wordIndex + 1]);
      } else {
        pendingStarts.set(ends.join(), ends);
      }
    }
  }
  return wordEnds;
}

/** Prefers `first` in a tie. */
function selectLonger(first?: Alignment, second?: Alignment): Alignment | undefined {
  return (second?.matchedCount ?? 0) > (first?.matchedCount ?? 0) ? second : first;
}

/** Finds the common subsequence that holds the most expected words. */
export function alignWords(
  expectedWords: readonly string[],
  actualWords: readonly string[],
): AlignedRanges[] {
  const [expected, actual] = [buildTerms(expectedWords), buildTerms(actualWords)];
  const actualStarts = [...listWordStarts(actual).entries()].reverse();
  const table: (Alignment | undefined)[][] = [];

  for (const [rowIndex, expectedStart] of [...listWordStarts(expected).entries()].reverse()) {
    const row = new Array<Alignment | undefined>(actualWords.length);
    table[rowIndex] = row;
    for (const [columnIndex, actualStart] of actualStarts) {
      let best = selectLonger(row[columnIndex + 1], table[rowIndex + 1]?.[columnIndex]);
      const matchEnds = findWordMatchEnds(expected, actual, [expectedStart, actualStart]);
      for (const [rowEnd, columnEnd] of matchEnds) {
        const rest = table[rowEnd]?.[columnEnd];
        const ranges = {
          expected: { startIndex: rowIndex, endIndex: rowEnd },
          actual: { startIndex: columnIndex, endIndex: columnEnd },
        };
        const matchedCount = rowEnd - rowIndex + (rest?.matchedCount ?? 0);
        best = selectLonger({ matchedCount, ranges, rest }, best);
      }
      row[columnIndex] = best;
    }
  }

  const matches: AlignedRanges[] = [];
  for (let node = table[0]?.[0]; node; node = node.rest) matches.push(node.ranges);
  return matches;
}

/** True when the texts match from start to end, with no word left over on either side. */
export function areWordsEquivalent(
  expectedWords: readonly string[],
  actualWords: readonly string[],
): boolean {
  const [expected = [], actual = []] = [expectedWords, actualWords].map((words) =>
    buildTerms(words).map((term, index, { length }) => ({
      ...term,
      isWordEnd: index === length - 1,
    })),
  );
  return findWordMatchEnds(expected, actual, [0, 0]).length > 0;
}

export function isInRange(wordIndex: number, { startIndex, endIndex }: WordRange): boolean {
  return wordIndex >= startIndex && wordIndex < endIndex;
}
