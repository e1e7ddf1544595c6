import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MY_WORDS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalDate } from '@/hooks/useLocalDate';
import {
  deleteMyWord,
  findMyWord,
  getWordCounts,
  listMyWords,
  saveWordEdit,
  type WordFilters,
} from '@/lib/database/myWords';
import type { MyWord } from '@/lib/vocabulary/myWord';
import type { WordCounts } from '@/lib/vocabulary/wordCounts';
import type { WordEdit } from '@/lib/vocabulary/wordFields';
import { showToast } from '@/stores/toastStore';

const PAGE_SIZE = 50;

export function useWordCounts(): UseQueryResult<WordCounts> {
  const database = useDatabase();
  const today = useLocalDate();
  return useQuery({
    queryKey: [MY_WORDS_QUERY_KEY, 'counts', today],
    queryFn: () => getWordCounts(database, today),
    placeholderData: keepPreviousData,
  });
}

export function useMyWords(filters: WordFilters): UseInfiniteQueryResult<MyWord[]> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: [MY_WORDS_QUERY_KEY, 'list', filters],
    queryFn: ({ pageParam: offset }) =>
      listMyWords(database, filters, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    // Behind a game, the list would otherwise reload its pages after every answer.
    subscribed: isFocused,
  });
}

/** Reads the word once per visit to the editor, which owns its fields from then on. */
export function useEditedWord(wordId: string | undefined): UseQueryResult<MyWord | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['editedWord', wordId],
    queryFn: wordId === undefined ? skipToken : () => findMyWord(database, wordId),
    gcTime: 0,
  });
}

/** The result is false when the edit would duplicate another saved word. */
export function useUpdateWord(): UseMutationResult<boolean, Error, WordEdit> {
  return useDatabaseMutation(MY_WORDS_QUERY_KEY, async (database, edit: WordEdit) => {
    const isUpdated = await saveWordEdit(database, edit, new Date());
    if (!isUpdated) showToast('Already saved');
    return isUpdated;
  });
}

export function useDeleteWord(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(MY_WORDS_QUERY_KEY, deleteMyWord);
}
