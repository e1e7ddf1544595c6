import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Touchable } from '@/components/ui';
import { formatSeconds } from '@/lib/recordings/recording';
import type { Tone } from '@/theme';

interface Props extends PropsWithChildren {
  title: string;
  durationMs: number;
  tone: Tone;
  isPlaying: boolean;
  disabled?: boolean;
  onPlay: () => void;
  onStop: () => void;
}

/** Plays or stops one piece of audio. Children are the trailing controls. */
export function AudioRow({
  title,
  durationMs,
  tone,
  isPlaying,
  disabled = false,
  onPlay,
  onStop,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isPlaying ? `Stop: ${title}` : title}
        disabled={disabled}
        style={[styles.button, disabled && styles.disabled]}
        onPress={isPlaying ? onStop : onPlay}
      >
        <ListRow
          icon={isPlaying ? 'stop' : 'play'}
          tone={tone}
          title={title}
          description={formatSeconds(durationMs)}
        />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
  disabled: { opacity: 0.45 },
});
