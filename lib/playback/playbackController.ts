import { createStore, type StoreApi } from 'zustand/vanilla';

import { MediaClock } from './mediaClock';
import { createPlaybackState, type PlaybackState } from './playbackState';
import {
  canPlayVideo,
  type CommandSender,
  PlayerConnection,
  type PlayerStatus,
} from './playerConnection';
import type { PlayerEvent, PlayerState, TimeReport } from './protocol';
import { findLineIndex, getActiveLineIndex, padRange, type TimeRange } from './timeline';

interface PlaybackOptions {
  videoId: string;
  durationMs: number;
  lines: readonly TimeRange[];
  startMs: number;
  getNowMs: () => number;
}

/** Consecutive lines after which the page pauses the video. */
interface Segment {
  firstIndex: number;
  lastIndex: number;
  isFinished: boolean;
  onEnd?: (isComplete: boolean) => void;
}

/** Turns the learner's actions into player commands, and player events into `store` updates. */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState>;
  private readonly clock: MediaClock;
  private readonly connection: PlayerConnection;
  private segment: Segment | null = null;
  private seekId = 0;
  private rate = 1;
  private pausesAfterLine = false;

  constructor(private readonly options: PlaybackOptions) {
    const { videoId, lines, startMs, getNowMs } = options;
    this.store = createStore(() => createPlaybackState(findLineIndex(lines, startMs)));
    this.clock = new MediaClock(getNowMs);
    this.clock.freezeTime(startMs);
    this.connection = new PlayerConnection(
      () => ({ type: 'load', videoId, startMs: this.getTimeMs() }),
      (status) => this.handleStatusChange(status),
    );
  }

  /** Call when a player view mounts, and call the result when it unmounts. */
  attachView(sendToPage: CommandSender): () => void {
    this.connection.open(sendToPage);
    this.setRate(this.rate);
    return () => {
      this.connection.close();
      this.resetPlayback();
    };
  }

  reloadView(): void {
    this.connection.setStatus('loading');
    this.store.setState(({ reloadCount }) => ({ reloadCount: reloadCount + 1 }));
  }

  setOnline(isOnline: boolean): void {
    const { status } = this.store.getState();
    if (isOnline && status === 'offline') this.reloadView();
    if (!isOnline && status !== 'unavailable') this.connection.setStatus('offline');
  }

  markUnavailable(): void {
    this.connection.setStatus('unavailable');
  }

  handleEvent(event: PlayerEvent): void {
    // An event sent before the latest seek describes the old position.
    if ('seekId' in event && event.seekId !== this.seekId) return;
    switch (event.type) {
      case 'time':
        return this.handleTimeReport(event);
      case 'stateChange':
        return this.handleStateChange(event.state);
      case 'stopTimeReached':
        return this.finishSegment();
      case 'autoplayBlocked':
        return this.store.setState({ isAutoplayBlocked: true, isPlaying: false });
      case 'processTerminated':
        return this.reloadView();
      default:
        return this.connection.handleEvent(event);
    }
  }

  getTimeMs(): number {
    return Math.round(this.clock.getTimeMs());
  }

  playVideo(): void {
    if (!this.canPlay()) return;
    // The padding has already played the start of the next line.
    if (this.pausesAfterLine && this.segment?.isFinished) {
      const nextIndex = this.segment.lastIndex + 1;
      if (nextIndex < this.options.lines.length) return this.seekToLine(nextIndex);
    }
    this.connection.sendCommand({ type: 'play' });
    this.store.setState({ isPlaying: true });
  }

  pauseVideo(): void {
    this.segment?.onEnd?.(false);
    this.connection.sendCommand({ type: 'pause' });
    this.store.setState({ isPlaying: false });
  }

  /** Plays on from a line. Without a player, it only selects the line. */
  seekToLine(index: number): void {
    const range = this.getPaddedRange(index, index);
    if (!range) return;
    this.seekToTime(range.startMs, index);
    this.setSegment(null);
    this.playVideo();
  }

  /** Plays lines and pauses. Resolves to false if anything interrupts them. */
  playLines(firstIndex: number, lastIndex = firstIndex): Promise<boolean> {
    return new Promise((resolve) => {
      const range = this.getPaddedRange(firstIndex, lastIndex);
      if (!range || !this.canPlay()) return resolve(false);
      this.seekToTime(range.startMs, firstIndex);
      this.setSegment({ firstIndex, lastIndex, isFinished: false, onEnd: resolve });
      this.playVideo();
    });
  }

  setLines(lines: readonly TimeRange[]): void {
    this.options.lines = lines;
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.connection.sendCommand({ type: 'setRate', rate });
  }

  setRepeating(isRepeating: boolean): void {
    this.store.setState({ isRepeating });
    this.clearAutomaticSegment();
  }

  setPausesAfterLine(pausesAfterLine: boolean): void {
    this.pausesAfterLine = pausesAfterLine;
    this.clearAutomaticSegment();
  }

  private canPlay(): boolean {
    return canPlayVideo(this.store.getState().status);
  }

  private getPaddedRange(firstIndex: number, lastIndex: number): TimeRange | null {
    const { lines, durationMs } = this.options;
    const [firstLine, lastLine] = [lines[firstIndex], lines[lastIndex]];
    if (!firstLine || !lastLine) return null;
    return padRange({ startMs: firstLine.startMs, endMs: lastLine.endMs }, durationMs);
  }

  private seekToTime(timeMs: number, lineIndex: number): void {
    this.clock.freezeTime(timeMs);
    this.store.setState({ activeLineIndex: lineIndex, selectedLineIndex: lineIndex });
    if (!this.canPlay()) return;
    this.seekId += 1;
    this.connection.sendCommand({ type: 'seekTo', timeMs, seekId: this.seekId });
  }

  private setSegment(segment: Segment | null): void {
    this.segment?.onEnd?.(false);
    this.segment = segment;
    const range = segment && this.getPaddedRange(segment.firstIndex, segment.lastIndex);
    this.connection.sendCommand({ type: 'setStopTime', stopTimeMs: range && range.endMs });
  }

  private clearAutomaticSegment(): void {
    if (this.segment && !this.segment.onEnd && !this.segment.isFinished) this.setSegment(null);
  }

  private finishSegment(): void {
    if (!this.segment) return;
    const { lastIndex, onEnd } = this.segment;
    this.segment.isFinished = true;
    onEnd?.(true);
    if (this.store.getState().isRepeating) return this.seekToLine(lastIndex);
    this.store.setState({ isPlaying: false, selectedLineIndex: lastIndex });
  }

  private resetPlayback(): void {
    this.segment?.onEnd?.(false);
    this.segment = null;
    this.seekId = 0;
    this.clock.freezeTime();
    this.store.setState({ isPlaying: false, isAutoplayBlocked: false });
  }

  private handleStatusChange(status: PlayerStatus): void {
    this.store.setState({ status });
    if (!canPlayVideo(status)) this.resetPlayback();
  }

  private handleStateChange(state: PlayerState): void {
    if (state === 'playing') this.store.setState({ isPlaying: true, isAutoplayBlocked: false });
    if (state !== 'paused' && state !== 'ended') return;
    this.store.setState(({ activeLineIndex }) => ({
      isPlaying: false,
      selectedLineIndex: activeLineIndex ?? 0,
    }));
  }

  private handleTimeReport(report: TimeReport): void {
    this.clock.applyReport(report);
    if (report.isAdvancing && this.segment?.isFinished) this.segment = null;
    if (report.isAdvancing && !this.store.getState().hasPlayed)
      this.store.setState({ hasPlayed: true });
    this.updateActiveLine();
  }

  private shouldStopAfterLine(index: number): boolean {
    const isBeingSpoken = this.clock.getTimeMs() < (this.options.lines[index]?.endMs ?? 0);
    const { isRepeating } = this.store.getState();
    return this.clock.isAdvancing() && (isRepeating || (this.pausesAfterLine && isBeingSpoken));
  }

  private updateActiveLine(): void {
    const { lines } = this.options;
    const { activeLineIndex } = this.store.getState();
    let index = getActiveLineIndex(lines, this.clock.getTimeMs(), activeLineIndex);

    // The learner has dragged the player's own progress bar to before the segment.
    if (this.segment && (index ?? -1) < this.segment.firstIndex) this.setSegment(null);
    if (!this.segment && index !== null && this.shouldStopAfterLine(index)) {
      this.setSegment({ firstIndex: index, lastIndex: index, isFinished: false });
    }

    // A segment's padding reaches into the next line, which must not become active.
    const lastIndex = this.segment?.lastIndex ?? lines.length - 1;
    if (index !== null) index = Math.min(index, lastIndex);
    const nextLine = index === lastIndex ? undefined : lines[(index ?? -1) + 1];
    this.clock.setTimer(nextLine?.startMs, () => this.updateActiveLine());
    if (index !== activeLineIndex) this.store.setState({ activeLineIndex: index });
  }
}
