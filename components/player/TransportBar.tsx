import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, IconButton, Touchable } from '@/components/ui';
import { usePlaybackState, usePlayerSession } from '@/hooks/player/usePlayerSession';
import { canPlayVideo } from '@/lib/playback/playerConnection';
import { useSettingsStore } from '@/stores/settingsStore';
import { createThemedStyles, maxFontScales, radii, spacingScale } from '@/theme';

export function TransportBar({ onSpeedPress }: { onSpeedPress: () => void }): ReactNode {
  const styles = useStyles();
  const { controller, lines } = usePlayerSession();
  const playbackRate = useSettingsStore((settings) => settings.playbackRate);
  const canPlay = usePlaybackState((state) => canPlayVideo(state.status));
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  const isRepeating = usePlaybackState((state) => state.isRepeating);
  const isOnLastLine = usePlaybackState((state) => state.activeLineIndex === lines.length - 1);

  function skipLines(lineOffset: number): void {
    const activeIndex = controller.store.getState().activeLineIndex ?? -1;
    controller.seekToLine(Math.max(0, activeIndex + lineOffset));
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Speed: ${playbackRate}×`}
        style={styles.speedButton}
        onPress={onSpeedPress}
      >
        <AppText
          variant="bodyStrong"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {playbackRate}×
        </AppText>
      </Touchable>
      <IconButton icon="backward-step" label="Previous line" onPress={() => skipLines(-1)} />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        color="onPrimary"
        disabled={!canPlay}
        style={styles.playButton}
        onPress={() => (isPlaying ? controller.pauseVideo() : controller.playVideo())}
      />
      <IconButton
        icon="forward-step"
        label="Next line"
        disabled={isOnLastLine}
        onPress={() => skipLines(1)}
      />
      <IconButton
        role="switch"
        aria-checked={isRepeating}
        icon="repeat"
        label="Repeat line"
        color={isRepeating ? 'primary' : 'textSecondary'}
        disabled={!canPlay}
        style={isRepeating && styles.activeToggle}
        onPress={() => controller.setRepeating(!isRepeating)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.xs,
  },
  speedButton: { alignItems: 'center', justifyContent: 'center' },
  playButton: { width: 48, height: 48, borderRadius: radii.pill, backgroundColor: palette.primary },
  activeToggle: { borderRadius: radii.control, backgroundColor: palette.tones.blue.background },
}));
