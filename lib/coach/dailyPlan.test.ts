import fc from 'fast-check';

import { buildDailyPlan, getTotalSeconds } from './dailyPlan';

const INPUTS = {
  dailyMinutes: 15,
  daysToExam: 60,
  dueWordCount: 200,
  video: { id: 'a', durationSec: 600, watchedFraction: 0 },
};

function getTargets(overrides) {
  const { items } = buildDailyPlan({ ...INPUTS, ...overrides });
  return Object.fromEntries(items.map(({ kind, targetAmount }) => [kind, targetAmount]));
}

test('shares a day far from the exam between review, a video, new words and drills', () => {
  expect(getTargets()).toEqual({ review: 15, watch: 360, newWords: 5, drill: 5 });
});

test('favours review over new words in the last week', () => {
  expect(getTargets({ daysToExam: 7 })).toEqual({ review: 30, watch: 180, drill: 6 });
});

test('asks for no more review after missed days', () => {
  expect(getTargets({ dueWordCount: 5000 }).review).toBe(15);
});

test('asks only for the unwatched part of a started video', () => {
  expect(getTargets({ video: { id: 'a', durationSec: 200, watchedFraction: 0.5 } }).watch).toBe(
    100,
  );
});

test('plans only review without a video', () => {
  expect(getTargets({ video: null })).toEqual({ review: 15 });
});

test("never plans more than the learner's minutes over 56 days with five missed", () => {
  const dailyMinutesArbitrary = fc.integer({ min: 5, max: 60 });
  const missedDaysArbitrary = fc.uniqueArray(fc.integer({ min: 0, max: 55 }), {
    minLength: 5,
    maxLength: 5,
  });
  const durationsArbitrary = fc.array(fc.integer({ min: 30, max: 3600 }), {
    minLength: 56,
    maxLength: 56,
  });

  const fitsEveryDay = fc.property(
    dailyMinutesArbitrary,
    missedDaysArbitrary,
    durationsArbitrary,
    (dailyMinutes, missedDays, videoDurations) => {
      const plans = simulateStudy(dailyMinutes, missedDays, videoDurations);

      expect(Math.max(...plans.map((plan) => getTotalSeconds(plan.items)))).toBeLessThanOrEqual(
        dailyMinutes * 60,
      );
    },
  );

  fc.assert(fitsEveryDay, { seed: 56 });
});

/** A learner who follows each plan, and whose words come due at doubling intervals. */
function simulateStudy(dailyMinutes, missedDays, videoDurations) {
  const words = [];
  return videoDurations.map((durationSec, day) => {
    const dueWords = words.filter((word) => word.dueDay <= day);
    const plan = buildDailyPlan({
      dailyMinutes,
      daysToExam: 56 - day,
      dueWordCount: dueWords.length,
      video: { id: 'a', durationSec, watchedFraction: 0 },
    });
    if (missedDays.includes(day)) return plan;

    const getAmount = (kind) => plan.items.find((item) => item.kind === kind)?.targetAmount ?? 0;
    for (const word of dueWords.slice(0, getAmount('review'))) {
      word.intervalDays *= 2;
      word.dueDay = day + word.intervalDays;
    }
    words.push(
      ...Array.from({ length: getAmount('newWords') }, () => ({
        dueDay: day + 1,
        intervalDays: 1,
      })),
    );
    return plan;
  });
}
