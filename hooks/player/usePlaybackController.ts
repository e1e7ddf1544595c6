import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { SubtitleLine } from '@/lib/api/types';
import type { CachedVideo } from '@/lib/database/videos';
import { PlaybackController } from '@/lib/playback/playbackController';
import { useSettingsStore } from '@/stores/settingsStore';

import { useAvailabilityMark } from './useAvailabilityMark';

/** Creates one controller for a visit, and keeps it in step with the settings and the phone. */
export function usePlaybackController(
  video: CachedVideo,
  lines: SubtitleLine[],
  startMs: number,
): PlaybackController {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const playbackRate = useSettingsStore((settings) => settings.playbackRate);
  const pausesAfterLine = useSettingsStore((settings) => settings.pausesAfterLine);
  const [controller] = useState(() => {
    const newController = new PlaybackController({
      videoId: video.id,
      durationMs: video.durationSec * 1000,
      lines,
      startMs,
      getNowMs: () => Date.now(),
    });
    // The first render must not mount the embed while offline.
    newController.setOnline(isOnline);
    return newController;
  });

  useEffect(() => controller.setOnline(isOnline), [controller, isOnline]);
  useEffect(() => controller.setLines(lines), [controller, lines]);
  useEffect(() => controller.setRate(playbackRate), [controller, playbackRate]);
  useEffect(() => controller.setPausesAfterLine(pausesAfterLine), [controller, pausesAfterLine]);
  useEffect(() => {
    if (!isFocused || !isInForeground) controller.pauseVideo();
  }, [controller, isFocused, isInForeground]);
  useAvailabilityMark(controller, video);

  return controller;
}
