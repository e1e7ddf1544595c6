import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/lib/database/database';

import { useDatabase } from './useDatabase';

/** Reads a summary of several tables again whenever its screen gains focus. */
export function useFocusedQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    staleTime: 0,
    subscribed: isFocused,
    placeholderData: keepPreviousData,
  });
}
