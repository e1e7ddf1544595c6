import { formatCount, formatDuration } from './format';

test.each([
  [0, '0:00'],
  [492_999, '8:12'],
  [3_725_000, '1:02:05'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 videos'],
  [1, '1 video'],
  [1500, '1,500 videos'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'video')).toBe(expected);
});
