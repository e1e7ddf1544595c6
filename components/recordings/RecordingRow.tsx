import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VideoTitle } from '@/components/catalogue/VideoTitle';
import { AppText, Card, IconButton, IconTile, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatSeconds, type Recording } from '@/lib/recordings/recording';
import { MIN_TOUCH_SIZE, spacingScale } from '@/theme';

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

interface Props {
  recording: Recording;
  isPlaying: boolean;
  onTogglePlayback: (recording: Recording) => void;
  onDelete: (recording: Recording) => void;
}

export function RecordingRow({
  recording,
  isPlaying,
  onTogglePlayback,
  onDelete,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { videoId, lineStartMs, lineText, durationMs, createdAt } = recording;

  function openLine(): void {
    navigation.navigate('Player', {
      videoId,
      startMs: lineStartMs,
      activity: { type: 'drill', kind: 'record' },
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${isPlaying ? 'Stop' : 'Play'}: ${lineText}`}
        onPress={() => onTogglePlayback(recording)}
      >
        <IconTile icon={isPlaying ? 'stop' : 'play'} tone="orange" size={MIN_TOUCH_SIZE} />
      </Touchable>
      <Touchable style={styles.content} onPress={openLine}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {lineText}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          <VideoTitle videoId={videoId} />
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatSeconds(durationMs)} ·{' '}
          {new Date(createdAt).toLocaleDateString('en-GB', DATE_FORMAT)}
        </AppText>
      </Touchable>
      <IconButton
        icon="trash-can"
        isOutlined
        label={`Delete: ${lineText}`}
        onPress={() => onDelete(recording)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.sm,
    padding: spacingScale.md,
    paddingRight: spacingScale.xs,
  },
  content: { flex: 1, gap: 2, paddingLeft: spacingScale.md },
});
