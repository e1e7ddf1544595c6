import type { RandomSource } from '@/lib/random';
import { isSameMeaning } from '@/lib/vocabulary/meanings';
import type { MyWord } from '@/lib/vocabulary/myWord';

import type { QuestionResult } from './round';
import { shuffleOutOfOrder } from './shuffleOutOfOrder';

export interface MatchTile {
  side: 'word' | 'meaning';
  questionIndex: number;
  word: MyWord;
}

/** Each row has a word tile and a meaning tile. */
export function buildMatchRows(words: readonly MyWord[], random: RandomSource): MatchTile[][] {
  function buildTiles(side: MatchTile['side']): MatchTile[] {
    return words.map((word, questionIndex) => ({ side, questionIndex, word }));
  }

  const columns = [buildTiles('word'), shuffleOutOfOrder(buildTiles('meaning'), random)];
  return words.map((_, rowIndex) => columns.flatMap((column) => column[rowIndex] ?? []));
}

/** The result belongs to the word tile. Words that share a meaning accept either meaning tile. */
export function gradePair(first: MatchTile, second: MatchTile): QuestionResult {
  const { questionIndex, word } = first.side === 'word' ? first : second;
  return { questionIndex, word, isCorrect: isSameMeaning(first.word.meaning, second.word.meaning) };
}
