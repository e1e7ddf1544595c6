import type { ReactNode } from 'react';

import { Skeleton, type TouchableProps } from '@/components/ui';
import { usePlaylists } from '@/hooks/catalogue/usePlaylists';

import { MissingItemCard } from './MissingItemCard';
import { PlaylistCard } from './PlaylistCard';

interface Props extends TouchableProps {
  playlistId: string;
}

/** The row of a playlist that the learner's data refers to by id. */
export function StoredPlaylistRow({ playlistId, ...touchableProps }: Props): ReactNode {
  const { data: playlists, error, isLoading, refetch } = usePlaylists();
  const playlist = playlists?.find(({ id }) => id === playlistId);
  if (playlist) return <PlaylistCard playlist={playlist} layout="row" {...touchableProps} />;
  if (isLoading) return <Skeleton blockCount={1} />;
  return (
    <MissingItemCard
      title="Playlist"
      isRemoved={error === null}
      onPress={refetch}
      {...touchableProps}
    />
  );
}
