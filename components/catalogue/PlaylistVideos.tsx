import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, ItemList } from '@/components/ui';
import { useVisibleVideos } from '@/hooks/catalogue/useVisibleVideos';
import type { PlaylistDetail } from '@/lib/api/types';
import { formatCount } from '@/lib/text/format';
import { spacingScale } from '@/theme';

import { ConnectionNotice } from './ConnectionNotice';
import { HostAttribution } from './HostAttribution';
import { PlaylistProgress } from './PlaylistProgress';
import { VideoRow } from './VideoRow';

interface Props {
  playlist: PlaylistDetail;
  hasFailed: boolean;
}

export function PlaylistVideos({ playlist, hasFailed }: Props): ReactNode {
  const videos = useVisibleVideos(playlist.videos);
  const totalSeconds = videos.reduce((sum, video) => sum + video.durationSec, 0);
  return (
    <ItemList
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => <VideoRow video={item} />}
      ListHeaderComponent={
        <>
          <Card style={styles.summary}>
            <AppText role="heading" variant="section">
              {playlist.title}
            </AppText>
            <AppText color="textSecondary">
              {formatCount(Math.ceil(totalSeconds / 60), 'minute')} in total
            </AppText>
            <PlaylistProgress videoIds={videos.map(({ id }) => id)} />
          </Card>
          <ConnectionNotice hasFailed={hasFailed} />
        </>
      }
      ListFooterComponent={HostAttribution}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacingScale.xs,
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.sm,
  },
});
