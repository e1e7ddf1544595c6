import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Notice } from '@/components/ui';
import { usePlaybackState } from '@/hooks/player/usePlayerSession';
import { canPlayVideo } from '@/lib/playback/playerConnection';

import { ExerciseScrollView } from './ExerciseScrollView';

const NO_PLAYBACK_REASONS = {
  offline: "You're offline",
  failed: "The video didn't load",
  unavailable: 'The video is unavailable',
};

interface Props extends PropsWithChildren {
  /** Stays in view below the scrolling content, and above the keyboard. */
  footer: ReactNode;
  audioName?: 'line' | 'passage';
}

export function ExerciseLayout({ footer, audioName = 'line', children }: Props): ReactNode {
  const status = usePlaybackState((state) => state.status);
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <ExerciseScrollView>
        {!canPlayVideo(status) && (
          <Notice
            icon="video-slash"
            tone="orange"
            message={`${NO_PLAYBACK_REASONS[status]}, so the ${audioName} can't be played.`}
          />
        )}
        {children}
      </ExerciseScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
