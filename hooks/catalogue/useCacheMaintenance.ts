import { useEffect, useEffectEvent } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { evictCache } from '@/lib/catalogue/eviction';
import { logFailure } from '@/lib/logging';
import { useFavouritesStore } from '@/stores/favouritesStore';

import { useCatalogueRefresh } from './useCatalogueRefresh';

/** Syncs on launch, on foregrounding and on reconnection, and evicts once per launch. */
export function useCacheMaintenance(): void {
  const database = useDatabase();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const refreshCatalogue = useEffectEvent(useCatalogueRefresh().refreshCatalogue);

  useEffect(() => {
    if (isOnline && isInForeground) refreshCatalogue();
  }, [isOnline, isInForeground]);

  useEffect(() => {
    const favouriteIds = useFavouritesStore.getState().favourites.map(({ refId }) => refId);
    evictCache(database, favouriteIds, Date.now()).catch(logFailure('evicting the cache'));
  }, [database]);
}
