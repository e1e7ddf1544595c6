import { useQuery } from '@tanstack/react-query';

import { MY_WORDS_QUERY_KEY } from '@/hooks/queryKeys';
import { type CachedResponse, useCachedResponse } from '@/hooks/useCachedResponse';
import { useDatabase } from '@/hooks/useDatabase';
import { fetchDictionaryEntry } from '@/lib/api/dictionary';
import type { DictionaryEntry, VideoWord } from '@/lib/api/types';
import { findMyWordByForm } from '@/lib/database/myWords';
import { type EnglishEntry, selectEnglishEntry } from '@/lib/lookup/englishEntry';
import type { WordOccurrence } from '@/lib/lookup/wordDraft';

export function useDictionaryEntry(
  { form, line }: WordOccurrence,
  enabled = true,
): CachedResponse<DictionaryEntry | null> {
  return useCachedResponse(
    `dictionary/${form}/${line.text}`,
    ({ apiClient }) => fetchDictionaryEntry(apiClient, form, line.text),
    { enabled },
  );
}

/** A word from the video's list needs no request. */
export function useEnglishEntry(
  occurrence: WordOccurrence,
  listedWord: VideoWord | undefined,
): CachedResponse<EnglishEntry> {
  const database = useDatabase();
  const dictionary = useDictionaryEntry(occurrence, !listedWord);
  const { data: savedWord } = useQuery({
    queryKey: [MY_WORDS_QUERY_KEY, 'byForm', occurrence.form],
    queryFn: () => findMyWordByForm(database, occurrence.form),
    enabled: !listedWord,
  });
  if (listedWord) return { ...dictionary, data: listedWord, isLoading: false };
  return { ...dictionary, data: selectEnglishEntry(dictionary.data, savedWord) };
}
