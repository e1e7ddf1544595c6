import { splitWords, tokenizeText, type WordToken } from '@/lib/text/tokenize';

import { alignWords, isInRange, type WordRange } from './alignWords';

export interface ScoredWord extends WordToken {
  isMatched: boolean;
}

export interface SpeechScore {
  matchedCount: number;
  /** The line's word count. Extra recognized words cost nothing. */
  totalCount: number;
  lineWords: ScoredWord[];
  recognizedWords: ScoredWord[];
}

export function markWords(text: string, matchedRanges: readonly WordRange[]): ScoredWord[] {
  return tokenizeText(text).map((token, index) => ({
    ...token,
    isMatched: matchedRanges.some((range) => isInRange(index, range)),
  }));
}

/** Counts the words of the line that were recognized, in order. */
export function scoreSpeech(lineText: string, recognizedText: string): SpeechScore {
  const matches = alignWords(splitWords(lineText), splitWords(recognizedText));
  const lineRanges = matches.map(({ expected }) => expected);
  const recognizedRanges = matches.map(({ actual }) => actual);
  const lineWords = markWords(lineText, lineRanges);
  return {
    matchedCount: lineWords.filter(({ isMatched }) => isMatched).length,
    totalCount: lineWords.length,
    lineWords,
    recognizedWords: markWords(recognizedText, recognizedRanges),
  };
}
