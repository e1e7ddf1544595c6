import { buildLines } from '@/test/support/factories';

import { exceedsWordLimit, gradeTest } from './gradeTest';

test.each([
  '',
  'library',
  'part-time',
  '15 students',
  'twenty five pounds',
  'the 14th of March',
  '9.30 a.m.',
])('"%s" is within the word limit', (answer) => {
  expect(exceedsWordLimit(answer)).toBe(false);
});

test.each(['the library', 'library/museum', '15 or 50', '15 new students'])(
  '"%s" exceeds the word limit',
  (answer) => {
    expect(exceedsWordLimit(answer)).toBe(true);
  },
);

test.each([
  ['fifteen pounds', { blank: { isCorrect: true }, isOverWordLimit: false }],
  ['£50', { blank: { errorType: 'number' }, isOverWordLimit: false }],
  [' ', { blank: { errorType: 'omission' }, isOverWordLimit: false }],
  ['is only £15', { blank: { isCorrect: false }, isOverWordLimit: true }],
])('marks "%s" for £15 as %j', (answer, expectedQuestion) => {
  const [line] = buildLines(['It is only £15.']);
  const questions = [{ line, blank: { startIndex: 3, endIndex: 4, expectedText: '£15' } }];

  expect(gradeTest({ questions, answers: [answer] })).toMatchObject([expectedQuestion]);
});
