import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PlaylistCard } from '@/components/catalogue/PlaylistCard';
import { VideoRow } from '@/components/catalogue/VideoRow';
import { ListRow, Skeleton, TouchableCard, type TouchableProps } from '@/components/ui';
import { usePlaylists } from '@/hooks/catalogue/usePlaylists';
import { useVideo } from '@/hooks/catalogue/useVideo';
import { isNotFoundError } from '@/lib/api/client';
import { spacingScale } from '@/theme';

interface Props extends TouchableProps {
  refId: string;
}

export function FavouriteVideo({ refId, ...touchableProps }: Props): ReactNode {
  const { data: video, error, isPending, refetch } = useVideo(refId);
  if (video)
    return <VideoRow video={video} isUnavailable={video.isUnavailable} {...touchableProps} />;
  if (isPending) return <Skeleton blockCount={1} />;
  return (
    <MissingFavourite
      title="Saved video"
      isRemoved={isNotFoundError(error)}
      onPress={() => refetch()}
      {...touchableProps}
    />
  );
}

export function FavouritePlaylist({ refId, ...touchableProps }: Props): ReactNode {
  const { data: playlists, error, isLoading, refetch } = usePlaylists();
  const playlist = playlists?.find(({ id }) => id === refId);
  if (playlist) return <PlaylistCard playlist={playlist} layout="row" {...touchableProps} />;
  if (isLoading) return <Skeleton blockCount={1} />;
  return (
    <MissingFavourite
      title="Saved playlist"
      isRemoved={error === null}
      onPress={refetch}
      {...touchableProps}
    />
  );
}

interface MissingFavouriteProps extends TouchableProps {
  title: string;
  isRemoved: boolean;
}

function MissingFavourite({
  title,
  isRemoved,
  ...touchableProps
}: MissingFavouriteProps): ReactNode {
  return (
    <TouchableCard style={styles.missing} {...touchableProps}>
      <ListRow
        icon={isRemoved ? 'ban' : 'wifi'}
        tone="grey"
        title={title}
        description={isRemoved ? 'No longer available' : "Couldn't load it. Tap to retry."}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  missing: { marginHorizontal: spacingScale.lg, marginVertical: spacingScale.xs },
});
