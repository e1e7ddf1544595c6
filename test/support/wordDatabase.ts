import { insertMyWords } from '@/lib/database/myWords';
import type { MyWord } from '@/lib/vocabulary/myWord';

import { createTestDataSources } from './dataSources';

export async function createWordDatabase(words: MyWord[] = []) {
  const { database } = await createTestDataSources();
  await insertMyWords(database, words);
  return database;
}
