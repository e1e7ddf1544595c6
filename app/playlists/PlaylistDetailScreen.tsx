import type { ReactNode } from 'react';

import { PlaylistVideos } from '@/components/catalogue/PlaylistVideos';
import { FavouriteButton } from '@/components/shared/FavouriteButton';
import { EmptyState, ErrorState, ScreenContainer, ScreenHeader, Skeleton } from '@/components/ui';
import { usePlaylist } from '@/hooks/catalogue/usePlaylists';
import { isNotFoundError } from '@/lib/api/client';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function PlaylistDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PlaylistDetail'>): ReactNode {
  const { playlistId } = route.params;
  const { data: playlist, isLoading, error, refetch } = usePlaylist(playlistId);

  function renderBody(): ReactNode {
    if (isNotFoundError(error)) {
      return (
        <EmptyState
          icon="ban"
          tone="grey"
          title="This playlist is no longer available"
          message="You can find other playlists in Browse."
        />
      );
    }
    if (playlist) return <PlaylistVideos playlist={playlist} hasFailed={error !== null} />;
    return isLoading ? (
      <Skeleton />
    ) : (
      <ErrorState title="Couldn't load this playlist" onRetry={refetch} />
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Playlist" onBack={navigation.goBack}>
        <FavouriteButton kind="playlist" refId={playlistId} />
      </ScreenHeader>
      {renderBody()}
    </ScreenContainer>
  );
}
