import type { ReactNode } from 'react';

import { PlaylistCard } from '@/components/catalogue/PlaylistCard';
import {
  EmptyState,
  ErrorState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  Skeleton,
} from '@/components/ui';
import { usePlaylists } from '@/hooks/catalogue/usePlaylists';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function PlaylistsScreen({ navigation }: StackScreenProps<'Playlists'>): ReactNode {
  const { data: playlists, isLoading, refetch } = usePlaylists();
  return (
    <ScreenContainer>
      <ScreenHeader title="Playlists" onBack={navigation.goBack} />
      {isLoading && <Skeleton />}
      {!isLoading && !playlists && <ErrorState title="Couldn't load playlists" onRetry={refetch} />}
      {playlists && (
        <ItemList
          data={playlists}
          keyExtractor={(playlist) => playlist.id}
          renderItem={({ item }) => <PlaylistCard playlist={item} layout="row" />}
          ListEmptyComponent={
            <EmptyState
              icon="list-ul"
              title="No playlists yet"
              message="Browse single videos for now."
            />
          }
        />
      )}
    </ScreenContainer>
  );
}
