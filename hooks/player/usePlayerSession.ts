import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { SubtitleLine } from '@/lib/api/types';
import type { CachedVideo } from '@/lib/database/videos';
import type { PlaybackController } from '@/lib/playback/playbackController';
import type { PlaybackState } from '@/lib/playback/playbackState';

export interface PlayerSession {
  video: CachedVideo;
  lines: SubtitleLine[];
  controller: PlaybackController;
}

export const PlayerSessionContext = createContext<PlayerSession | null>(null);

export function usePlayerSession(): PlayerSession {
  return useRequiredContext(PlayerSessionContext, 'PlayerSessionContext');
}

/** The caller re-renders only when the selected value changes. */
export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(usePlayerSession().controller.store, selector);
}
