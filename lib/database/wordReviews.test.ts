import { NOW } from '@/test/support/factories';
import { createWordDatabase } from '@/test/support/wordDatabase';
import { buildMyWord, TODAY } from '@/test/support/wordFactories';

import { findMyWord } from './myWords';
import { listPracticeDays } from './practiceDays';
import { listWordsToReview, saveWordAnswer } from './wordReviews';

function saveAnswer(database, isCorrect, answeredAt) {
  return saveWordAnswer(database, 'harbour', { gameKind: 'quiz', isCorrect, answeredAt });
}

test('selects overdue words, then due words, then those seen least recently', async () => {
  const database = await createWordDatabase([
    buildMyWord({ word: 'recent', dueDate: '2027-01-09' }),
    buildMyWord({ word: 'old', dueDate: '2027-03-01', lastSeenAt: '2026-12-01T00:00:00.000Z' }),
    buildMyWord({ word: 'due' }),
    buildMyWord({ word: 'overdue', dueDate: '2027-01-02' }),
  ]);

  const words = await listWordsToReview(database, {
    today: TODAY,
    limit: 3,
    isSpellableOnly: false,
  });

  expect(words.map(({ word }) => word)).toEqual(['overdue', 'due', 'old']);
});

test('totals answers by local calendar day', async () => {
  const database = await createWordDatabase([buildMyWord()]);

  await saveAnswer(database, true, NOW);
  await saveAnswer(database, false, new Date(2027, 0, 8, 23, 59));
  await saveAnswer(database, true, new Date(2027, 0, 9, 0, 1));

  expect(await listPracticeDays(database)).toMatchObject([
    { localDate: '2027-01-09', wordCount: 1 },
    { localDate: '2027-01-08', wordCount: 2 },
  ]);
});

test('leaves the word unchanged when the day total cannot be written', async () => {
  const database = await createWordDatabase([buildMyWord()]);
  await database.executeScript('DROP TABLE practiceDays');

  await expect(saveAnswer(database, true, NOW)).rejects.toThrow('no such table');

  expect(await findMyWord(database, 'harbour')).toMatchObject({ box: 'learning' });
});
