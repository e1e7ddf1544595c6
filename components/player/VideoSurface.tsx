import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { usePlaybackState, usePlayerSession } from '@/hooks/player/usePlayerSession';
import { canPlayVideo } from '@/lib/playback/playerConnection';
import { spacingScale } from '@/theme';

import { EmbeddedPlayer } from './EmbeddedPlayer';
import { PlaybackFailure } from './PlaybackFailure';
import { VideoFrame } from './VideoFrame';

/** The video, or the reason why it cannot play. */
export function VideoSurface(): ReactNode {
  const { controller } = usePlayerSession();
  const status = usePlaybackState((state) => state.status);
  const reloadCount = usePlaybackState((state) => state.reloadCount);
  const isAutoplayBlocked = usePlaybackState((state) => state.isAutoplayBlocked);
  const route = useRoute();
  // A WebView takes much memory, so a Player under another one releases its own.
  const isTopPlayer = useNavigationState(
    (state) => state.routes.findLast(({ name }) => name === route.name)?.key === route.key,
  );

  return (
    <>
      <VideoFrame>
        {canPlayVideo(status) ? (
          isTopPlayer && <EmbeddedPlayer key={reloadCount} />
        ) : (
          <PlaybackFailure status={status} onRetry={() => controller.reloadView()} />
        )}
      </VideoFrame>
      {isAutoplayBlocked && (
        <View style={styles.notice}>
          <Notice icon="hand-pointer" tone="orange" message="Tap the video to start it." />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacingScale.lg, paddingTop: spacingScale.sm },
});
