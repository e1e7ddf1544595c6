import type { ReactNode } from 'react';

import { usePlaylists } from '@/hooks/catalogue/usePlaylists';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { Carousel } from './Carousel';
import { PlaylistCard } from './PlaylistCard';

export function PlaylistCarousel(): ReactNode {
  const navigation = useAppNavigation();
  const { data: playlists = [] } = usePlaylists();
  return (
    <Carousel
      title="Playlists"
      items={playlists}
      renderCard={(playlist) => <PlaylistCard playlist={playlist} layout="tile" />}
      onSeeAll={() => navigation.navigate('Playlists')}
    />
  );
}
