import { useMutation, useQueryClient } from '@tanstack/react-query';

import { CACHED_VIDEOS_QUERY_KEY, SERVER_QUERY_KEY } from '@/hooks/queryKeys';
import { useDataSources } from '@/hooks/useDatabase';
import { syncCatalogue } from '@/lib/catalogue/sync';

interface CatalogueRefresh {
  refreshCatalogue: () => void;
  isRefreshing: boolean;
}

/** Syncs the cache and repeats the visible requests. Each list shows its own request's failure. */
export function useCatalogueRefresh(): CatalogueRefresh {
  const sources = useDataSources();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([
        syncCatalogue(sources, Date.now()),
        queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] }, { cancelRefetch: false }),
      ]),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [CACHED_VIDEOS_QUERY_KEY] }),
  });
  return { refreshCatalogue: () => mutate(), isRefreshing: isPending };
}
