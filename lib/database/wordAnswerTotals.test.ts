import { createWordDatabase } from '@/test/support/wordDatabase';

import { listWordAnswerTotals, mergeWordAnswerTotals } from './wordAnswerTotals';

const TOTAL = { localDate: '2027-01-08', answerCount: 5, correctCount: 2 };

test('a repeated merge adds no day', async () => {
  const database = await createWordDatabase();

  expect(await mergeWordAnswerTotals(database, [TOTAL])).toBe(1);
  expect(await mergeWordAnswerTotals(database, [TOTAL])).toBe(0);
});

test.each([
  [3, 5],
  [8, 8],
])('merging %i answers into a day with 5 leaves %i', async (answerCount, expectedCount) => {
  const database = await createWordDatabase();
  await mergeWordAnswerTotals(database, [TOTAL]);

  await mergeWordAnswerTotals(database, [{ ...TOTAL, answerCount }]);

  expect(await listWordAnswerTotals(database)).toMatchObject([{ answerCount: expectedCount }]);
});
