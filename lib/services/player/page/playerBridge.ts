import type { PlayerCommand, PlayerEvent, PlayerState } from '@/lib/playback/protocol';

import { IFRAME_STATE_CODES, type IframePlayer, type IframePlayerOptions } from './iframeApi';
import { isSeekComplete, type PendingSeek, type TimeSample } from './seekDetection';

const REPORT_INTERVAL_MS = 200;
/** The interval while a seek or a stall is expected to end at any moment. */
const TRANSITION_INTERVAL_MS = 15;
const MIN_INTERVAL_MS = 4;

const STATES_BY_CODE = new Map<number, PlayerState>([
  [IFRAME_STATE_CODES.ended, 'ended'],
  [IFRAME_STATE_CODES.playing, 'playing'],
  [IFRAME_STATE_CODES.paused, 'paused'],
  [IFRAME_STATE_CODES.buffering, 'buffering'],
]);

export interface PageEnvironment {
  origin: string;
  createPlayer: (options: IframePlayerOptions) => IframePlayer;
  postEvent: (event: PlayerEvent) => void;
}

/** Runs inside the page: applies the app's commands, reports the time and enforces the stop time. */
export class PlayerBridge {
  private player: IframePlayer | undefined;
  private state: PlayerState = 'unstarted';
  /** The player keeps reporting `playing` for a moment after `pauseVideo`. */
  private isPauseRequested = false;
  private isAdvancing = false;
  private lastSample: TimeSample = { timeMs: 0, sampledAtMs: 0, rate: 1 };
  private pendingSeek: PendingSeek | null = null;
  private seekId = 0;
  private stopTimeMs: number | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly environment: PageEnvironment) {}

  receiveCommand(command: PlayerCommand): void {
    switch (command.type) {
      case 'load':
        return this.loadVideo(command.videoId, command.startMs);
      case 'play':
        this.isPauseRequested = false;
        return this.player?.playVideo();
      case 'pause':
        return this.pauseVideo();
      case 'setRate':
        return this.player?.setPlaybackRate(command.rate);
      case 'seekTo':
        this.seekId = command.seekId;
        this.pendingSeek = { targetMs: command.timeMs, requestedAtMs: Date.now() };
        this.player?.seekTo(command.timeMs / 1000, true);
        return this.schedulePoll(TRANSITION_INTERVAL_MS);
      case 'setStopTime':
        this.stopTimeMs = command.stopTimeMs;
        return this.schedulePoll(TRANSITION_INTERVAL_MS);
    }
  }

  private loadVideo(videoId: string, startMs: number): void {
    const { origin, createPlayer, postEvent } = this.environment;
    this.player = createPlayer({
      videoId,
      playerVars: {
        playsinline: 1,
        enablejsapi: 1,
        rel: 0,
        origin,
        start: Math.floor(startMs / 1000),
      },
      events: {
        onReady: () => postEvent({ type: 'ready' }),
        onStateChange: ({ data }) =>
          this.handleStateChange(STATES_BY_CODE.get(data) ?? 'unstarted'),
        onPlaybackRateChange: () => this.schedulePoll(MIN_INTERVAL_MS),
        onAutoplayBlocked: () => postEvent({ type: 'autoplayBlocked' }),
        onError: ({ data }) => postEvent({ type: 'error', code: data }),
      },
    });
  }

  private pauseVideo(): void {
    this.isPauseRequested = true;
    this.player?.pauseVideo();
  }

  private handleStateChange(state: PlayerState): void {
    this.state = state;
    this.isPauseRequested = false;
    this.pollTime({ forcesReport: true });
    this.environment.postEvent({ type: 'stateChange', state });
  }

  private pollTime({ forcesReport = false } = {}): void {
    if (!this.player || this.state === 'unstarted') return;
    const previousSample = this.lastSample;
    const sample = {
      timeMs: this.player.getCurrentTime() * 1000,
      sampledAtMs: Date.now(),
      rate: this.player.getPlaybackRate(),
    };
    this.lastSample = sample;

    const wasSeeking = this.pendingSeek !== null;
    if (this.pendingSeek && !isSeekComplete(this.pendingSeek, previousSample, sample)) {
      return this.schedulePoll(TRANSITION_INTERVAL_MS);
    }
    this.pendingSeek = null;

    const hasReachedStop =
      this.stopTimeMs !== null && (sample.timeMs >= this.stopTimeMs || this.state === 'ended');
    if (hasReachedStop) {
      this.stopTimeMs = null;
      this.pauseVideo();
    }

    const hasTimeChanged = sample.timeMs !== previousSample.timeMs;
    const wasAdvancing = this.isAdvancing;
    this.isAdvancing = this.state === 'playing' && !this.isPauseRequested && hasTimeChanged;
    this.schedulePoll(this.getPollDelayMs());

    const { isAdvancing, seekId } = this;
    if (forcesReport || wasSeeking || wasAdvancing || hasTimeChanged) {
      this.environment.postEvent({ type: 'time', ...sample, isAdvancing, seekId });
    }
    if (hasReachedStop) this.environment.postEvent({ type: 'stopTimeReached', seekId });
  }

  private getPollDelayMs(): number {
    // A paused player is polled too, because the learner can drag its own progress bar.
    if (this.state !== 'playing') return REPORT_INTERVAL_MS;
    if (!this.isAdvancing) return TRANSITION_INTERVAL_MS;
    if (this.stopTimeMs === null) return REPORT_INTERVAL_MS;
    const stopDelayMs = (this.stopTimeMs - this.lastSample.timeMs) / this.lastSample.rate;
    return Math.min(REPORT_INTERVAL_MS, Math.max(MIN_INTERVAL_MS, Math.ceil(stopDelayMs)));
  }

  private schedulePoll(delayMs: number): void {
    this.stopPolling();
    this.pollTimer = setTimeout(() => this.pollTime(), delayMs);
  }

  stopPolling(): void {
    clearTimeout(this.pollTimer);
  }
}
