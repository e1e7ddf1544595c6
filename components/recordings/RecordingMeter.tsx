import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, LinearProgress } from '@/components/ui';
import type { LiveRecording } from '@/hooks/recordings/useLineRecorder';
import { getRecentLevels } from '@/lib/recordings/levels';
import { MAX_RECORDING_DURATION_MS } from '@/lib/recordings/recording';
import { formatDuration } from '@/lib/text/format';

import { Waveform, WAVEFORM_BAR_COUNT } from './Waveform';

export function RecordingMeter({ durationMs, levels }: LiveRecording): ReactNode {
  return (
    <Card>
      <AppText variant="heading" color="danger" align="center" style={styles.timer}>
        {formatDuration(durationMs)} / {formatDuration(MAX_RECORDING_DURATION_MS)}
      </AppText>
      <Waveform label="Microphone level" levels={getRecentLevels(levels, WAVEFORM_BAR_COUNT)} />
      <LinearProgress label="Recording time" fraction={durationMs / MAX_RECORDING_DURATION_MS} />
    </Card>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
