import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/components/ui';
import { maxFontScales, MIN_TOUCH_SIZE, spacingScale } from '@/theme';

export const PLAYBACK_FAILURES = {
  offline: { icon: 'wifi', title: 'No connection', message: 'You can still read the subtitles.' },
  failed: {
    icon: 'triangle-exclamation',
    title: "The video couldn't play",
    message: 'Check your connection and try again.',
  },
  unavailable: {
    icon: 'video-slash',
    title: 'This video is no longer available',
    message: 'Your notes and words from it are kept.',
  },
} as const;

interface Props {
  status: keyof typeof PLAYBACK_FAILURES;
  onRetry: () => void;
}

export function PlaybackFailure({ status, onRetry }: Props): ReactNode {
  const { icon, title, message } = PLAYBACK_FAILURES[status];
  return (
    <View aria-live="polite" style={styles.container}>
      <Icon name={icon} size={24} color="onMedia" />
      <AppText
        variant="heading"
        color="onMedia"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="onMedia"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {message}
      </AppText>
      {status !== 'unavailable' && (
        <Button icon="rotate-right" label="Retry" style={styles.button} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    padding: spacingScale.lg,
  },
  button: { minHeight: MIN_TOUCH_SIZE, marginTop: spacingScale.sm },
});
