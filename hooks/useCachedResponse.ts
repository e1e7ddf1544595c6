import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findCachedResponse, saveCachedResponse } from '@/lib/database/responses';
import type { DataSources } from '@/lib/dataSources';
import { logFailure } from '@/lib/logging';

import { SERVER_QUERY_KEY } from './queryKeys';
import { useDataSources } from './useDatabase';

export interface CachedResponse<Body> {
  /** Undefined until the cache or the server has given a body. */
  data: NonNullable<Body> | undefined;
  isLoading: boolean;
  /** The failure of the latest request. `data` may still hold the cached body. */
  error: Error | null;
  refetch: () => void;
}

/** Returns the cached body at once, then replaces it with the server's. */
export function useCachedResponse<Body>(
  key: string,
  download: (sources: DataSources) => Promise<Body>,
  { enabled = true } = {},
): CachedResponse<Body> {
  const sources = useDataSources();
  const queryClient = useQueryClient();
  const cacheQueryKey = ['cachedResponse', key];

  const cacheQuery = useQuery({
    queryKey: cacheQueryKey,
    queryFn: () => findCachedResponse<Body>(sources.database, key),
    staleTime: 'static',
    enabled,
  });
  const serverQuery = useQuery({
    queryKey: [SERVER_QUERY_KEY, key],
    queryFn: async () => {
      const body = await download(sources);
      await saveCachedResponse(sources.database, key, body, Date.now()).catch(
        logFailure('caching a response'),
      );
      // Structural sharing keeps the cached object when the body is equal, so nothing re-renders.
      queryClient.setQueryData(cacheQueryKey, body);
      return null;
    },
    enabled,
  });

  const data = cacheQuery.data ?? undefined;
  return {
    data,
    isLoading: data === undefined && (cacheQuery.isLoading || serverQuery.isFetching),
    error: serverQuery.error,
    refetch: () => void serverQuery.refetch(),
  };
}
