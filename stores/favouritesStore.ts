import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import {
  type Favourite,
  favouriteSchema,
  type FavouriteTarget,
  isSameTarget,
  mergeFavourites,
} from '@/lib/favourites/favourite';

import { createPersistedStore } from './createPersistedStore';
import { showSaveFailure, showToast } from './toastStore';

const store = createPersistedStore(
  'clipband.favourites',
  v.object({ favourites: v.optional(v.array(favouriteSchema), []) }),
);

export const {
  useStore: useFavouritesStore,
  hydrateStore: hydrateFavourites,
  saveState: saveFavourites,
} = store;

export function insertFavourites(added: Favourite[]): Promise<void> {
  const { favourites } = useFavouritesStore.getState();
  return saveFavourites({ favourites: mergeFavourites(favourites, added) });
}

export function addFavourite({ kind, refId }: FavouriteTarget): void {
  const favourite = { id: randomUUID(), kind, refId, createdAt: new Date().toISOString() };
  insertFavourites([favourite]).catch(showSaveFailure);
}

export function removeFavourite(target: FavouriteTarget): void {
  const { favourites } = useFavouritesStore.getState();
  const removed = favourites.filter((favourite) => isSameTarget(favourite, target));
  store.updateState({ favourites: favourites.filter((favourite) => !removed.includes(favourite)) });
  showToast('Removed from favourites', {
    label: 'Undo',
    onPress: () => void insertFavourites(removed).catch(showSaveFailure),
  });
}
