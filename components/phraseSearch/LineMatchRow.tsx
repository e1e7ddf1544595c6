import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmphasizedText } from '@/components/shared/EmphasizedText';
import { VideoMoment } from '@/components/shared/VideoMoment';
import { TouchableCard } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SubtitleLine, Video } from '@/lib/api/types';
import { spacingScale } from '@/theme';

interface Props {
  video: Video;
  line: SubtitleLine;
  phrase: string;
}

export function LineMatchRow({ video, line, phrase }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TouchableCard
      style={styles.card}
      onPress={() =>
        navigation.navigate('Player', {
          videoId: video.id,
          startMs: line.startMs,
          activity: { type: 'study', startsPlaying: true },
        })
      }
    >
      <EmphasizedText variant="subtitle" text={line.text} phrase={phrase} />
      <VideoMoment timeMs={line.startMs}>{video.title}</VideoMoment>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacingScale.lg, marginBottom: spacingScale.sm },
});
