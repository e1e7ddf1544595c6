import { useStoppableTask } from '@/hooks/drills/useStoppableTask';
import { usePlaybackState, usePlayerSession } from '@/hooks/player/usePlayerSession';
import { canPlayVideo } from '@/lib/playback/playerConnection';
import type { Recording } from '@/lib/recordings/recording';

import { usePlayRecording } from './usePlayRecording';

export interface Comparison {
  canPlayOriginal: boolean;
  isPlayingRecording: boolean;
  playOriginal: () => void;
  playOwnRecording: (recording: Recording) => void;
  playBoth: (recording: Recording) => void;
  stopPlayback: () => void;
}

/** Plays a line and the learner's recording of it, never both at once. */
export function useComparison(lineIndex: number): Comparison {
  const { controller } = usePlayerSession();
  const { isRunning, runTask, stopTask } = useStoppableTask();
  const playRecording = usePlayRecording();
  const isVideoPlaying = usePlaybackState((state) => state.isPlaying);
  const canPlayOriginal = usePlaybackState((state) => canPlayVideo(state.status));

  return {
    canPlayOriginal,
    isPlayingRecording: isRunning && !isVideoPlaying,
    playOriginal() {
      stopTask();
      void controller.playLines(lineIndex);
    },
    playOwnRecording(recording) {
      controller.pauseVideo();
      runTask((stopSignal) => playRecording(recording, stopSignal));
    },
    playBoth(recording) {
      runTask(async (stopSignal) => {
        const isComplete = await controller.playLines(lineIndex);
        if (isComplete) await playRecording(recording, stopSignal);
      });
    },
    stopPlayback() {
      stopTask();
      controller.pauseVideo();
    },
  };
}
