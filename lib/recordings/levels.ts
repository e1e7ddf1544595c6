/** A quiet room measures about this on a phone's microphone. */
const SILENCE_DBFS = -50;

/** Converts decibels below full scale to a level from 0 to 1. */
export function convertDecibelsToLevel(dbfs: number = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

/** Stretches or shrinks `levels` to `barCount` values, each the peak of its interval. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  const step = levels.length / barCount;
  return Array.from({ length: barCount }, (_, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * step), Math.ceil((index + 1) * step))),
  );
}

/** Returns the last `barCount` levels, after silence where there are fewer. */
export function getRecentLevels(levels: readonly number[], barCount: number): number[] {
  return [...Array<number>(barCount).fill(0), ...levels].slice(-barCount);
}
