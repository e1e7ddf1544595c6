import { createTestDataSources } from '@/test/support/dataSources';

import { listPracticeDays, mergePracticeDays } from './practiceDays';

const DAY = { localDate: '2027-01-08', utcOffsetMinutes: 0, wordCount: 5, lineCount: 2 };

test('a merge keeps the larger of each count', async () => {
  const { database } = await createTestDataSources();
  await mergePracticeDays(database, [DAY]);

  await mergePracticeDays(database, [{ ...DAY, wordCount: 3, lineCount: 8 }]);

  expect(await listPracticeDays(database)).toMatchObject([{ wordCount: 5, lineCount: 8 }]);
});
