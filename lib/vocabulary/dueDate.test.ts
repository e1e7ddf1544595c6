import { formatDueDate } from './dueDate';

test.each([
  ['2026-12-25', 'Due today'],
  ['2027-01-08', 'Due today'],
  ['2027-01-09', 'Due tomorrow'],
  ['2027-02-08', 'Due in 31 days'],
])('on 2027-01-08, %s is "%s"', (dueDate, expected) => {
  expect(formatDueDate(dueDate, '2027-01-08')).toBe(expected);
});
