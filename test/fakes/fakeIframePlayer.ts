import {
  IFRAME_STATE_CODES,
  type IframePlayer,
  type IframePlayerOptions,
} from '@/lib/services/player/page/iframeApi';

export interface FakePlayerBehaviour {
  durationMs: number;
  /** Null makes the player send no event at all. */
  readyDelayMs: number | null;
  /** Until the seek is done, the player returns its old time. */
  seekDelayMs: number;
  /** A seek lands this far before its target, as on a keyframe. */
  seekErrorMs: number;
  /** The first playback reports `playing` with a frozen time for this long. */
  preRollAdMs: number;
  isAutoplayBlocked: boolean;
  /** Sent after `onReady`. */
  errorCode: number | null;
}

const DEFAULT_BEHAVIOUR: FakePlayerBehaviour = {
  durationMs: Infinity,
  readyDelayMs: 20,
  seekDelayMs: 60,
  seekErrorMs: 0,
  preRollAdMs: 0,
  isAutoplayBlocked: false,
  errorCode: null,
};

/** Imitates `YT.Player` on the wall clock. */
export class FakeIframePlayer implements IframePlayer {
  state: keyof typeof IFRAME_STATE_CODES = 'unstarted';
  isShowingAd = false;
  readonly behaviour: FakePlayerBehaviour;
  private readonly events: IframePlayerOptions['events'];
  private anchor: { timeMs: number; atMs: number };
  private readonly queuedStateEvents: { data: number }[] = [];
  private rate = 1;
  private seekTimer: ReturnType<typeof setTimeout> | undefined;
  private endTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    { events, playerVars }: IframePlayerOptions,
    behaviour: Partial<FakePlayerBehaviour> = {},
  ) {
    this.events = events;
    this.behaviour = { ...DEFAULT_BEHAVIOUR, ...behaviour };
    this.anchor = { timeMs: Number(playerVars.start) * 1000, atMs: Date.now() };
    const { readyDelayMs, errorCode } = this.behaviour;
    if (readyDelayMs === null) return;
    setTimeout(() => {
      events.onReady();
      if (errorCode !== null) events.onError({ data: errorCode });
    }, readyDelayMs);
  }

  playVideo(): void {
    if (this.behaviour.errorCode !== null || this.state === 'playing') return;
    if (this.behaviour.isAutoplayBlocked) return this.events.onAutoplayBlocked();
    if (this.state === 'unstarted' && this.behaviour.preRollAdMs > 0) this.showAd();
    if (this.state === 'ended' && this.seekTimer === undefined) this.setTime(0);
    this.setState('playing');
  }

  pauseVideo(): void {
    if (this.state === 'playing' || this.state === 'buffering') this.setState('paused');
  }

  seekTo(seconds: number): void {
    clearTimeout(this.seekTimer);
    this.seekTimer = setTimeout(() => {
      this.seekTimer = undefined;
      this.setTime(Math.max(0, seconds * 1000 - this.behaviour.seekErrorMs));
    }, this.behaviour.seekDelayMs);
    if (this.state !== 'paused') this.playVideo();
  }

  setPlaybackRate(rate: number): void {
    const timeMs = this.getTimeMs();
    this.rate = rate;
    this.setTime(timeMs);
    setTimeout(this.events.onPlaybackRateChange);
  }

  getPlaybackRate(): number {
    return this.rate;
  }

  getCurrentTime(): number {
    return this.getTimeMs() / 1000;
  }

  getTimeMs(): number {
    const isAdvancing = this.state === 'playing' && !this.isShowingAd;
    const elapsedMs = isAdvancing ? Date.now() - this.anchor.atMs : 0;
    return Math.min(this.anchor.timeMs + elapsedMs * this.rate, this.behaviour.durationMs);
  }

  /** A tap on the player itself, which also lifts an autoplay block. */
  simulateTap(): void {
    this.behaviour.isAutoplayBlocked = false;
    if (this.state === 'playing') this.pauseVideo();
    else this.playVideo();
  }

  simulateBuffering(durationMs: number): void {
    if (this.state !== 'playing') return;
    this.setState('buffering');
    setTimeout(() => {
      if (this.state === 'buffering') this.setState('playing');
    }, durationMs);
  }

  private showAd(): void {
    this.isShowingAd = true;
    setTimeout(() => {
      this.isShowingAd = false;
      this.setTime(this.anchor.timeMs);
    }, this.behaviour.preRollAdMs);
  }

  private setState(state: FakeIframePlayer['state']): void {
    const timeMs = this.getTimeMs();
    this.state = state;
    this.setTime(timeMs);
    // A browser delays nested timers, so the queue is what keeps the events in order.
    this.queuedStateEvents.push({ data: IFRAME_STATE_CODES[state] });
    setTimeout(() => this.queuedStateEvents.splice(0, 1).forEach(this.events.onStateChange));
  }

  private setTime(timeMs: number): void {
    this.anchor = { timeMs, atMs: Date.now() };
    clearTimeout(this.endTimer);
    const remainingMs = (this.behaviour.durationMs - timeMs) / this.rate;
    if (this.state !== 'playing' || this.seekTimer !== undefined || remainingMs === Infinity)
      return;
    this.endTimer = setTimeout(() => this.setState('ended'), remainingMs);
  }
}
