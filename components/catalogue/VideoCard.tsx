import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Video } from '@/lib/api/types';
import { formatVideoAccessibilityLabel, formatVideoSummary } from '@/lib/catalogue/labels';
import { spacingScale } from '@/theme';

import { VideoThumbnail } from './VideoThumbnail';

export const VIDEO_CARD_WIDTH = 200;

export function VideoCard({ video }: { video: Video }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={formatVideoAccessibilityLabel(video)}
      style={styles.card}
      onPress={() => navigation.navigate('Player', { videoId: video.id })}
    >
      <VideoThumbnail video={video} width={VIDEO_CARD_WIDTH} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {video.title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {formatVideoSummary(video)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: VIDEO_CARD_WIDTH, gap: 2 },
  title: { marginTop: spacingScale.xs },
});
