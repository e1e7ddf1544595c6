import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { PhraseSearchRow } from '@/components/phraseSearch/PhraseSearchRow';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  ItemList,
  SectionTitle,
  Skeleton,
} from '@/components/ui';
import { useCatalogueRefresh } from '@/hooks/catalogue/useCatalogueRefresh';
import { useVideoList } from '@/hooks/catalogue/useVideoList';
import type { Video } from '@/lib/api/types';
import { hasActiveFilter, type VideoFilters } from '@/lib/catalogue/filters';
import { spacingScale } from '@/theme';

import { ConnectionNotice } from './ConnectionNotice';
import { HostAttribution } from './HostAttribution';
import { PlaylistCarousel } from './PlaylistCarousel';
import { VideoRow } from './VideoRow';

interface Props {
  filters: VideoFilters;
  onClearFilters: () => void;
}

export function BrowseResults({ filters, onClearFilters }: Props): ReactNode {
  const listRef = useRef<FlashListRef<Video>>(null);
  const { videos, isLoading, isLoadingMore, hasMore, hasFailed, loadMore } = useVideoList(filters);
  const { refreshCatalogue, isRefreshing } = useCatalogueRefresh();
  const isFiltered = hasActiveFilter(filters);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  function renderEmptyList(): ReactElement {
    if (isLoading) return <Skeleton blockHeight={81} />;
    if (hasFailed) return <ErrorState title="Couldn't load videos" onRetry={refreshCatalogue} />;
    return (
      <EmptyState
        icon="magnifying-glass"
        title="No videos found"
        message="Try other words or fewer filters."
      >
        {isFiltered && <Button variant="outline" label="Clear filters" onPress={onClearFilters} />}
      </EmptyState>
    );
  }

  return (
    <ItemList
      ref={listRef}
      testID="browse-results"
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => <VideoRow video={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshCatalogue}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {videos.length > 0 && <ConnectionNotice hasFailed={hasFailed} />}
          {!isFiltered && <PlaylistCarousel />}
          {filters.q !== undefined && (
            <Card style={styles.phraseSearch}>
              <PhraseSearchRow phrase={filters.q} />
            </Card>
          )}
          <SectionTitle title="Videos" />
        </>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <>
          {isLoadingMore && <Skeleton blockCount={1} blockHeight={81} />}
          {hasFailed && hasMore && !isLoadingMore && (
            <Button
              variant="text"
              icon="rotate-right"
              label="Load more videos"
              onPress={loadMore}
            />
          )}
          {videos.length > 0 && <HostAttribution />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  phraseSearch: {
    marginHorizontal: spacingScale.lg,
    marginTop: spacingScale.sm,
    paddingVertical: spacingScale.sm,
  },
});
