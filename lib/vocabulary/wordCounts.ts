import type { WordBox } from './myWord';

export interface WordCounts extends Record<WordBox, number> {
  total: number;
  due: number;
  /** The words that Complete can use. */
  spellable: number;
  distinctMeanings: number;
}
