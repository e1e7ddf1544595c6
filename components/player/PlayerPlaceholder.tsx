import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, ScreenContainer, ScreenHeader, Skeleton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CachedResponse } from '@/hooks/useCachedResponse';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isNotFoundError } from '@/lib/api/client';
import type { SubtitleLine, Video } from '@/lib/api/types';
import { spacingScale } from '@/theme';

import { PLAYBACK_FAILURES } from './PlaybackFailure';
import { VideoFrame } from './VideoFrame';

interface Props {
  video: UseQueryResult<Video>;
  lines: CachedResponse<SubtitleLine[]>;
  isLoading: boolean;
}

/** The Player screen until both the video's record and its subtitles are at hand. */
export function PlayerPlaceholder({ video, lines, isLoading }: Props): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isUnavailable =
    video.data?.embeddable === false || [video.error, lines.error].some(isNotFoundError);

  function retryRequests(): void {
    void video.refetch();
    lines.refetch();
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={video.data?.title ?? 'Video'} onBack={navigation.goBack} />
      {isLoading && (
        <View style={styles.skeleton}>
          <VideoFrame />
          <Skeleton blockCount={6} blockHeight={44} />
        </View>
      )}
      {!isLoading && isUnavailable && <EmptyState tone="grey" {...PLAYBACK_FAILURES.unavailable} />}
      {!isLoading && !isUnavailable && (
        <ErrorState
          title={isOnline ? "Couldn't load this video" : PLAYBACK_FAILURES.offline.title}
          onRetry={retryRequests}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacingScale.sm },
});
