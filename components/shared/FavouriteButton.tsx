import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useIsFavourite } from '@/hooks/favourites/useIsFavourite';
import type { FavouriteTarget } from '@/lib/favourites/favourite';
import { addFavourite, removeFavourite } from '@/stores/favouritesStore';

export function FavouriteButton(target: FavouriteTarget): ReactNode {
  const isFavourite = useIsFavourite(target);
  return (
    <IconButton
      role="switch"
      aria-checked={isFavourite}
      label="Favourite"
      icon="heart"
      color={isFavourite ? 'danger' : 'textSecondary'}
      isOutlined={!isFavourite}
      onPress={() => (isFavourite ? removeFavourite(target) : addFavourite(target))}
    />
  );
}
