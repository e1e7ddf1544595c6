import type { PlayerStatus } from './playerConnection';

export interface PlaybackState {
  status: PlayerStatus;
  /** Increases whenever the player view has to be mounted again. */
  reloadCount: number;
  isPlaying: boolean;
  /** True once the media time has advanced. */
  hasPlayed: boolean;
  isAutoplayBlocked: boolean;
  isRepeating: boolean;
  /** The highlighted line; null before the first one. */
  activeLineIndex: number | null;
  /** The line that the learner last tapped or paused on. */
  selectedLineIndex: number;
}

export function createPlaybackState(activeLineIndex: number | null): PlaybackState {
  return {
    status: 'loading',
    reloadCount: 0,
    isPlaying: false,
    hasPlayed: false,
    isAutoplayBlocked: false,
    isRepeating: false,
    activeLineIndex,
    selectedLineIndex: activeLineIndex ?? 0,
  };
}
