import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import * as v from 'valibot';

import { buildMyWord } from '@/test/support/wordFactories';

import { applyAnswer } from './applyAnswer';
import { myWordSchema } from './myWord';

test('the schema accepts a word after any sequence of answers', () => {
  const answerArbitrary = fc.record({ isCorrect: fc.boolean(), dayCount: fc.nat(400) });

  fc.assert(
    fc.property(fc.array(answerArbitrary, { maxLength: 60, size: 'max' }), (answers) => {
      let word = buildMyWord();
      for (const { isCorrect, dayCount } of answers) {
        word = applyAnswer(word, {
          gameKind: 'quiz',
          isCorrect,
          answeredAt: addDays(word.lastSeenAt, dayCount),
        });
      }

      expect(v.is(myWordSchema, word)).toBe(true);
    }),
  );
});

test.each([
  { word: ' ' },
  { box: 'forgotten' },
  { correctStreak: -1 },
  { sourceLineStartMs: 1.5 },
  { stability: 0 },
  { difficulty: 11 },
  { dueDate: '2027-02-30' },
  { lastSeenAt: 'yesterday' },
])('the schema rejects %j', (overrides) => {
  expect(v.is(myWordSchema, buildMyWord(overrides))).toBe(false);
});
