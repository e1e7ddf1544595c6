export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A seek to an unbuffered time can land this far before its target. */
export const MAX_KEYFRAME_DISTANCE_MS = 2500;

const PADDING_BEFORE_MS = 150;
const PADDING_AFTER_MS = 250;
/** A video counts as finished from this fraction, because outros are rarely watched. */
const FINISHED_FRACTION = 0.95;

/** Returns the index of the line that started last, or null before the first line. */
export function findLineIndex(lines: readonly TimeRange[], timeMs: number): number | null {
  let startedCount = 0;
  let upperBound = lines.length;
  while (startedCount < upperBound) {
    const middleIndex = Math.floor((startedCount + upperBound) / 2);
    if ((lines[middleIndex]?.startMs ?? Infinity) <= timeMs) startedCount = middleIndex + 1;
    else upperBound = middleIndex;
  }
  return startedCount === 0 ? null : startedCount - 1;
}

/**
 * Like `findLineIndex`, but stays on the current line when the time is just before it. That
 * happens in a replayed line's padding, on an earlier keyframe, and when a report corrects the
 * extrapolated time.
 */
export function getActiveLineIndex(
  lines: readonly TimeRange[],
  timeMs: number,
  currentIndex: number | null,
): number | null {
  const currentLine = currentIndex === null ? undefined : lines[currentIndex];
  const leadMs = currentLine ? currentLine.startMs - timeMs : 0;
  if (leadMs > 0 && leadMs <= MAX_KEYFRAME_DISTANCE_MS + PADDING_BEFORE_MS) return currentIndex;
  return findLineIndex(lines, timeMs);
}

export function padRange({ startMs, endMs }: TimeRange, durationMs: number): TimeRange {
  return {
    startMs: Math.max(0, startMs - PADDING_BEFORE_MS),
    endMs: Math.min(durationMs, endMs + PADDING_AFTER_MS),
  };
}

export function getWatchedFraction(positionMs: number, durationMs: number): number {
  const fraction = positionMs / durationMs;
  return fraction < FINISHED_FRACTION ? fraction : 1;
}

/** Resumes at the start of the interrupted line, and restarts a finished video. */
export function getResumeTimeMs(
  lines: readonly TimeRange[],
  positionMs: number,
  durationMs: number,
): number {
  const lineIndex = findLineIndex(lines, positionMs);
  if (lineIndex === null || getWatchedFraction(positionMs, durationMs) === 1) return 0;
  return lines[lineIndex]?.startMs ?? 0;
}
