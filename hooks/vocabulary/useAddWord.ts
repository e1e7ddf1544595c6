import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { MY_WORDS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { insertMyWords } from '@/lib/database/myWords';
import { createMyWord, type WordDraft } from '@/lib/vocabulary/myWord';
import { showToast } from '@/stores/toastStore';

/** The result is false when the word was already saved. */
export function useAddWord(): UseMutationResult<boolean, Error, WordDraft> {
  return useDatabaseMutation(MY_WORDS_QUERY_KEY, async (database, draft: WordDraft) => {
    const addedCount = await insertMyWords(database, [
      createMyWord(draft, randomUUID(), new Date()),
    ]);
    showToast(addedCount > 0 ? 'Added to my words' : 'Already saved');
    return addedCount > 0;
  });
}
