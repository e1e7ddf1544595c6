import type { VideoWord } from '@/lib/api/types';
import { normalizeText } from '@/lib/text/normalize';

export type WordIndex = ReadonlyMap<string, VideoWord>;
export type WordMark = 'saved' | 'listed' | null;

/** Maps each normalized form to its entry. A headword wins over another entry's inflection. */
export function buildWordIndex(words: readonly VideoWord[]): WordIndex {
  return new Map([
    ...words.flatMap((entry) => entry.forms.map((form) => [normalizeText(form), entry] as const)),
    ...words.map((entry) => [normalizeText(entry.word), entry] as const),
  ]);
}

export function getWordMark(
  word: string,
  wordIndex: WordIndex,
  savedForms: ReadonlySet<string>,
): WordMark {
  const form = normalizeText(word);
  const entry = wordIndex.get(form);
  if (savedForms.has(form) || (entry && savedForms.has(normalizeText(entry.word)))) return 'saved';
  return entry ? 'listed' : null;
}
