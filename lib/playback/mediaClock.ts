import type { TimeReport } from './protocol';

/** Without a report for this long, the page is not running and the media time is unknown. */
const MAX_EXTRAPOLATION_MS = 1000;

type ClockReading = Omit<TimeReport, 'type' | 'seekId'>;

/** Extrapolates the media time between the page's reports, and runs a timer on that time. */
export class MediaClock {
  private reading: ClockReading = { timeMs: 0, sampledAtMs: 0, rate: 1, isAdvancing: false };
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly getNowMs: () => number) {}

  applyReport(report: ClockReading): void {
    this.reading = report;
  }

  /** Stops the clock and its timer until the next report. */
  freezeTime(timeMs: number = this.getTimeMs()): void {
    clearTimeout(this.timer);
    this.reading = { ...this.reading, timeMs, isAdvancing: false };
  }

  isAdvancing(): boolean {
    return this.reading.isAdvancing && this.getElapsedMs() < MAX_EXTRAPOLATION_MS;
  }

  getTimeMs(): number {
    const { timeMs, rate, isAdvancing } = this.reading;
    return isAdvancing ? timeMs + this.getElapsedMs() * rate : timeMs;
  }

  /** Replaces the timer with one for `timeMs`. There is none while the time stands still. */
  setTimer(timeMs: number | undefined, onTime: () => void): void {
    clearTimeout(this.timer);
    if (timeMs === undefined || !this.isAdvancing()) return;
    this.timer = setTimeout(onTime, Math.ceil((timeMs - this.getTimeMs()) / this.reading.rate));
  }

  private getElapsedMs(): number {
    return Math.min(Math.max(0, this.getNowMs() - this.reading.sampledAtMs), MAX_EXTRAPOLATION_MS);
  }
}
