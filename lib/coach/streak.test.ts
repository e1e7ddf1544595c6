import { countStreakDays } from './streak';

function buildDay(localDate, utcOffsetHours = 0) {
  return { localDate, utcOffsetMinutes: utcOffsetHours * 60 };
}

const TWO_DAYS = [buildDay('2027-01-01'), buildDay('2026-12-31')];

test('is 0 without practice', () => {
  expect(countStreakDays([], buildDay('2027-01-01'))).toBe(0);
});

test("survives midnight before the new day's practice", () => {
  expect(countStreakDays(TWO_DAYS, buildDay('2027-01-02'))).toBe(2);
});

test('ends after a whole day without practice', () => {
  expect(countStreakDays(TWO_DAYS, buildDay('2027-01-03'))).toBe(0);
});

test('counts only the days since the last gap', () => {
  expect(countStreakDays([buildDay('2027-01-03'), ...TWO_DAYS], buildDay('2027-01-03'))).toBe(1);
});

test('survives the start of daylight saving time', () => {
  const days = [buildDay('2027-03-29', 1), buildDay('2027-03-28', 1), buildDay('2027-03-27', 0)];

  expect(countStreakDays(days, buildDay('2027-03-29', 1))).toBe(3);
});

test('survives a flight east that skips a date', () => {
  const days = [buildDay('2027-01-03', 11), buildDay('2027-01-01', -8)];

  expect(countStreakDays(days, buildDay('2027-01-03', 11))).toBe(2);
});

test('survives a flight west that returns to the previous date', () => {
  const days = [buildDay('2027-01-02', 13), buildDay('2027-01-01', 13)];

  expect(countStreakDays(days, buildDay('2027-01-01', -10))).toBe(2);
});
