import { useEffect, useState } from 'react';

import { usePlaybackState, usePlayerSession } from '@/hooks/player/usePlayerSession';
import { findLineIndex, type TimeRange } from '@/lib/playback/timeline';
import { useSettingsStore } from '@/stores/settingsStore';

export type TestPhase = 'reading' | 'listening' | 'interrupted' | 'checking';

interface PassagePlayback {
  phase: TestPhase;
  /** From 0 to 1. It advances with each line. */
  playedFraction: number;
  /** Starts the passage, or resumes it from the start of the interrupted line. */
  playPassage: () => void;
}

/** Plays a passage once at normal speed, and keeps the video paused before and after it. */
export function usePassagePlayback(passage: TimeRange): PassagePlayback {
  const { video, lines, controller } = usePlayerSession();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  const activeLineIndex = usePlaybackState((state) => state.activeLineIndex ?? 0);
  const [phase, setPhase] = useState<Exclude<TestPhase, 'interrupted'>>('reading');
  const firstIndex = findLineIndex(lines, passage.startMs) ?? 0;
  const lastIndex = findLineIndex(lines, passage.endMs - 1) ?? 0;
  const currentIndex = Math.min(Math.max(activeLineIndex, firstIndex), lastIndex);
  // `durationSec` is rounded up, so a video can end before its last line does.
  const endMs = Math.min(lines[lastIndex]?.endMs ?? 0, (video.durationSec - 1) * 1000);

  useEffect(() => {
    controller.setRate(1);
    return () => {
      controller.pauseVideo();
      controller.setRate(useSettingsStore.getState().playbackRate);
    };
  }, [controller]);

  useEffect(() => {
    if (isPlaying && phase !== 'listening') controller.pauseVideo();
  }, [controller, isPlaying, phase]);

  // The result of `playLines` misses the end when the learner resumes with the video's own button.
  useEffect(() => {
    if (phase !== 'listening') return;
    return controller.store.subscribe(() => {
      if (controller.getTimeMs() >= endMs) setPhase('checking');
    });
  }, [controller, endMs, phase]);

  function playPassage(): void {
    setPhase('listening');
    void controller.playLines(phase === 'reading' ? firstIndex : currentIndex, lastIndex);
  }

  return {
    phase: phase === 'listening' && !isPlaying ? 'interrupted' : phase,
    playedFraction: (currentIndex - firstIndex) / (lastIndex - firstIndex + 1),
    playPassage,
  };
}
