import { type FavouriteTarget, isSameTarget } from '@/lib/favourites/favourite';
import { useFavouritesStore } from '@/stores/favouritesStore';

export function useIsFavourite(target: FavouriteTarget): boolean {
  return useFavouritesStore(({ favourites }) =>
    favourites.some((favourite) => isSameTarget(favourite, target)),
  );
}
