import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton } from '@/components/ui';
import { usePlaybackState } from '@/hooks/player/usePlayerSession';
import type { Comparison } from '@/hooks/recordings/useComparison';
import type { SubtitleLine } from '@/lib/api/types';
import { resampleLevels } from '@/lib/recordings/levels';
import type { Recording } from '@/lib/recordings/recording';
import { spacingScale } from '@/theme';

import { AudioRow } from './AudioRow';
import { Waveform, WAVEFORM_BAR_COUNT } from './Waveform';

interface Props {
  line: SubtitleLine;
  comparison: Comparison;
  recording: Recording | null;
  /** Levels are not stored, so a recording from an earlier visit has none. */
  levels: number[] | undefined;
  isSaved: boolean;
  onDelete: (recording: Recording) => void;
}

export function ComparisonCard({
  line,
  comparison,
  recording,
  levels,
  isSaved,
  onDelete,
}: Props): ReactNode {
  const isVideoPlaying = usePlaybackState((state) => state.isPlaying);
  return (
    <Card style={styles.card}>
      <AudioRow
        title="Original line"
        tone="blue"
        durationMs={line.endMs - line.startMs}
        isPlaying={isVideoPlaying}
        disabled={!comparison.canPlayOriginal}
        onPlay={comparison.playOriginal}
        onStop={comparison.stopPlayback}
      />
      {recording && (
        <AudioRow
          title="My recording"
          tone="orange"
          durationMs={recording.durationMs}
          isPlaying={comparison.isPlayingRecording}
          onPlay={() => comparison.playOwnRecording(recording)}
          onStop={comparison.stopPlayback}
        >
          {isSaved && <Badge tone="green" label="Saved" />}
          <IconButton
            icon="trash-can"
            isOutlined
            label="Delete recording"
            onPress={() => onDelete(recording)}
          />
        </AudioRow>
      )}
      {levels && (
        <View style={styles.waveform}>
          <Waveform
            label="Loudness of my recording"
            levels={resampleLevels(levels, WAVEFORM_BAR_COUNT)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacingScale.sm, paddingRight: spacingScale.xs },
  waveform: { paddingLeft: 48, paddingRight: spacingScale.md, paddingBottom: spacingScale.xs },
});
