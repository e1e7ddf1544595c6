import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Database } from '@/lib/database/database';
import { showSaveFailure } from '@/stores/toastStore';

import { useDatabase } from './useDatabase';

/** Writes to the phone's database, reloads the queries under `queryKey`, and reports a failure. */
export function useDatabaseMutation<Result, Input = void>(
  queryKey: string,
  write: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [queryKey] }),
    onError: showSaveFailure,
  });
}
