import type { MyWord } from '@/lib/vocabulary/myWord';

import type { GameKind } from './gameKinds';

export interface RoundRequest {
  kind: GameKind;
  /** Replaces the selection by due date. */
  wordIds?: string[];
}

export interface Round {
  kind: GameKind;
  /** One word per question. A Quiz can repeat a word. */
  words: MyWord[];
  /** The source of a Quiz's distractors. */
  distinctMeanings: string[];
}

/** The result of a request for a game whose minimum is not met. */
export interface DisabledRound {
  disabledHint: string;
}

export interface QuestionResult {
  questionIndex: number;
  word: MyWord;
  isCorrect: boolean;
}

export function listMissedWords(results: readonly QuestionResult[]): MyWord[] {
  return [...new Set(results.filter((result) => !result.isCorrect).map((result) => result.word))];
}

/** The missed words may be too few for Match or Quiz, so those two continue as Flashcards. */
export function buildPracticeRequest(kind: GameKind, missedWords: readonly MyWord[]): RoundRequest {
  return {
    kind: kind === 'complete' ? 'complete' : 'flashcards',
    wordIds: missedWords.map((word) => word.id),
  };
}
