/** The part of the YouTube IFrame Player API that the page uses. Times are in seconds. */
export interface IframePlayer {
  playVideo: () => void;
  pauseVideo: () => void;
  seekTo: (seconds: number, allowSeekAhead: boolean) => void;
  setPlaybackRate: (rate: number) => void;
  getPlaybackRate: () => number;
  getCurrentTime: () => number;
}

export interface IframePlayerOptions {
  videoId: string;
  playerVars: Record<string, string | number>;
  events: {
    onReady: () => void;
    onStateChange: (event: { data: number }) => void;
    onPlaybackRateChange: () => void;
    onAutoplayBlocked: () => void;
    onError: (event: { data: number }) => void;
  };
}

export const IFRAME_STATE_CODES = {
  unstarted: -1,
  ended: 0,
  playing: 1,
  paused: 2,
  buffering: 3,
} as const;
