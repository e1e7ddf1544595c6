import { findLineIndex, getActiveLineIndex, getResumeTimeMs, padRange } from './timeline';

const LINES = [
  { startMs: 1000, endMs: 2000 },
  { startMs: 9000, endMs: 12_000 },
  { startMs: 12_000, endMs: 15_000 },
];

test.each([
  ['before the first line', 999, null],
  ['exactly at a start', 1000, 0],
  ['in a gap', 5000, 0],
  ['where two lines touch', 12_000, 2],
  ['after the last line', 99_000, 2],
])('finds the line %s', (_description, timeMs, expectedIndex) => {
  expect(findLineIndex(LINES, timeMs)).toBe(expectedIndex);
});

test('stays on the current line when the time is just before it', () => {
  expect(getActiveLineIndex(LINES, 11_850, 2)).toBe(2);
});

test('moves back when the time is well before the current line', () => {
  expect(getActiveLineIndex(LINES, 1500, 2)).toBe(0);
});

test('pads a range by 150 ms before and 250 ms after', () => {
  expect(padRange({ startMs: 1000, endMs: 2000 }, 60_000)).toEqual({ startMs: 850, endMs: 2250 });
});

test('clamps the padding to the video', () => {
  expect(padRange({ startMs: 100, endMs: 2000 }, 2100)).toEqual({ startMs: 0, endMs: 2100 });
});

test('resumes at the start of the interrupted line', () => {
  expect(getResumeTimeMs(LINES, 10_500, 20_000)).toBe(9000);
});

test('restarts a finished video', () => {
  expect(getResumeTimeMs(LINES, 19_500, 20_000)).toBe(0);
});
