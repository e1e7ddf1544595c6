import { createMyWord, EMPTY_WORD_DRAFT, type MyWord } from '@/lib/vocabulary/myWord';

import { LINE_TEXTS, NOW, VIDEO_ID } from './factories';

export const TODAY = '2027-01-08';
export const FIVE_MEANINGS = {
  harbour: 'puerto',
  thriving: 'próspero',
  resident: 'residente',
  rent: 'alquiler',
  market: 'mercado',
};
export const HARBOUR_SOURCE = {
  sourceVideoId: VIDEO_ID,
  sourceLineStartMs: 4000,
  sourceLineText: LINE_TEXTS[1],
  sourceForm: 'harbour',
};

/** A word saved at `NOW`. Its `id` defaults to the word itself. */
export function buildMyWord({ word = 'harbour', ...overrides }: Partial<MyWord> = {}): MyWord {
  return {
    ...createMyWord({ ...EMPTY_WORD_DRAFT, word, meaning: 'puerto' }, word, NOW),
    ...overrides,
  };
}

export function buildMyWords(meaningsByWord: Record<string, string> = FIVE_MEANINGS): MyWord[] {
  return Object.entries(meaningsByWord).map(([word, meaning]) => buildMyWord({ word, meaning }));
}

export function buildNumberedWords(wordCount: number): MyWord[] {
  return Array.from({ length: wordCount }, (_, index) =>
    buildMyWord({ word: `word ${index}`, meaning: `meaning ${index}` }),
  );
}
