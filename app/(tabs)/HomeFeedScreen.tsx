import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/ads/AdSlot';
import { ConnectionNotice } from '@/components/catalogue/ConnectionNotice';
import { HostAttribution } from '@/components/catalogue/HostAttribution';
import { VideoCarousel } from '@/components/catalogue/VideoCarousel';
import { StreakCounter } from '@/components/coach/StreakCounter';
import { TodayCard } from '@/components/coach/TodayCard';
import { FloatingChip } from '@/components/shared/FloatingChip';
import { Deferred, EmptyState, ErrorState, ScreenContainer, ScreenHeader } from '@/components/ui';
import { useCatalogueRefresh } from '@/hooks/catalogue/useCatalogueRefresh';
import { useHasNewVideos } from '@/hooks/catalogue/useHasNewVideos';
import { useVideoList } from '@/hooks/catalogue/useVideoList';
import { CATEGORIES } from '@/lib/catalogue/filters';

export function HomeFeedScreen(): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { refreshCatalogue, isRefreshing } = useCatalogueRefresh();
  const latest = useVideoList({});
  const hasNewVideos = useHasNewVideos(latest);
  const isEmpty = latest.videos.length === 0 && !latest.isLoading;
  useScrollToTop(scrollViewRef);

  function showNewVideos(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    refreshCatalogue();
  }

  return (
    <ScreenContainer hasBottomBar>
      <ScreenHeader title="Clipband">
        <StreakCounter />
      </ScreenHeader>
      <View style={styles.body}>
        <ScrollView
          ref={scrollViewRef}
          testID="home-feed"
          contentContainerStyle={styles.content}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshCatalogue} />}
        >
          {isEmpty && latest.hasFailed && (
            <ErrorState title="Couldn't load videos" onRetry={refreshCatalogue} />
          )}
          {isEmpty && !latest.hasFailed && (
            <EmptyState
              icon="film"
              title="No videos yet"
              message="New videos arrive every day. Pull down to check again."
            />
          )}
          {!isEmpty && (
            <>
              <ConnectionNotice hasFailed={latest.hasFailed} />
              <TodayCard />
              <VideoCarousel />
              <Deferred>
                {CATEGORIES.map((category) => (
                  <VideoCarousel key={category} category={category} />
                ))}
                <HostAttribution />
              </Deferred>
            </>
          )}
        </ScrollView>
        {hasNewVideos && (
          <FloatingChip label="New videos" icon="arrow-up" edge="top" onPress={showNewVideos} />
        )}
      </View>
      <AdSlot />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1 },
});
