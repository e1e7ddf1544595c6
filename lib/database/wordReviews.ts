import { applyAnswer, type WordAnswer } from '@/lib/vocabulary/applyAnswer';
import type { MyWord } from '@/lib/vocabulary/myWord';

import type { Database, SqlExecutor } from './database';
import { findMyWord, MY_WORD_COLUMNS, updateMyWord } from './myWords';
import { recordPractice } from './practiceDays';

interface ReviewSelection {
  today: string;
  limit: number;
  isSpellableOnly: boolean;
}

/** Takes the most overdue words first, then fills `limit` with those seen least recently. */
export async function listWordsToReview(
  executor: SqlExecutor,
  { today, limit, isSpellableOnly }: ReviewSelection,
): Promise<MyWord[]> {
  const selectEligible = `SELECT ${MY_WORD_COLUMNS} FROM myWords WHERE (isSpellable OR NOT ?)`;
  const dueWords = await executor.selectAll<MyWord>(
    `${selectEligible} AND dueDate <= ? ORDER BY dueDate, lastSeenAt LIMIT ?`,
    [Number(isSpellableOnly), today, limit],
  );
  const otherWords = await executor.selectAll<MyWord>(
    `${selectEligible} AND dueDate > ? ORDER BY lastSeenAt LIMIT ?`,
    [Number(isSpellableOnly), today, limit - dueWords.length],
  );
  return [...dueWords, ...otherWords];
}

export async function sampleDistinctMeanings(
  executor: SqlExecutor,
  limit: number,
): Promise<string[]> {
  const rows = await executor.selectAll<{ meaning: string }>(
    `SELECT meaning FROM myWords
     WHERE rowid IN (SELECT rowid FROM myWords GROUP BY meaningKey ORDER BY random() LIMIT ?)`,
    [limit],
  );
  return rows.map((row) => row.meaning);
}

/** Applies the answer to the word's stored state, and adds it to the total of its day. */
export function saveWordAnswer(
  database: Database,
  wordId: string,
  answer: WordAnswer,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const word = await findMyWord(executor, wordId);
    if (word) await updateMyWord(executor, applyAnswer(word, answer));
    await recordPractice(executor, answer.answeredAt, { wordCount: 1 });
  });
}
