import type { DictionaryEntry, VideoWord } from '@/lib/api/types';
import type { MyWord } from '@/lib/vocabulary/myWord';

export type WordSense = Pick<VideoWord, 'meaningEn' | 'partOfSpeech'>;
export type EnglishEntry = WordSense & Pick<VideoWord, 'word' | 'pronunciation' | 'cefrLevel'>;

/** Prefers the dictionary's first sense. A saved word's meaning serves when there is none. */
export function selectEnglishEntry(
  dictionaryEntry: DictionaryEntry | undefined,
  savedWord: MyWord | null | undefined,
): EnglishEntry | undefined {
  const firstSense = dictionaryEntry?.senses[0];
  if (firstSense) return { ...dictionaryEntry, ...firstSense };
  if (!savedWord) return undefined;
  const { word, meaningEn, meaning } = savedWord;
  return {
    word,
    meaningEn: meaningEn ?? meaning,
    partOfSpeech: null,
    pronunciation: null,
    cefrLevel: null,
  };
}
