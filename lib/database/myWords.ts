import { isSpellable } from '@/lib/games/spelling';
import { normalizeText } from '@/lib/text/normalize';
import { normalizeSearchText } from '@/lib/text/searchText';
import { getMeaningKey } from '@/lib/vocabulary/meanings';
import { type MyWord, myWordSchema, type WordBox } from '@/lib/vocabulary/myWord';
import type { WordCounts } from '@/lib/vocabulary/wordCounts';
import type { WordEdit } from '@/lib/vocabulary/wordFields';

import type { Database, SqlExecutor, SqlValue } from './database';
import { insertRows } from './insertRows';

/** Excludes the derived columns. */
export const MY_WORD_COLUMNS = Object.keys(myWordSchema.entries).join(', ');

export interface WordFilters {
  box: WordBox | null;
  query: string;
}

function buildRow(myWord: MyWord): Record<string, SqlValue> {
  const { word, meaning, meaningEn } = myWord;
  return {
    ...myWord,
    normalizedWord: normalizeText(word),
    meaningKey: getMeaningKey(meaning),
    isSpellable: Number(isSpellable(word)),
    searchText: [word, meaning, meaningEn ?? ''].map(normalizeSearchText).join('\n'),
  };
}

/** Skips words that are already saved, and returns the number added. */
export function insertMyWords(executor: SqlExecutor, words: readonly MyWord[]): Promise<number> {
  return insertRows(executor, 'myWords', words.map(buildRow));
}

/** Returns false, and changes nothing, when another row has the same word. */
export async function updateMyWord(executor: SqlExecutor, word: MyWord): Promise<boolean> {
  const row = buildRow(word);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  const changedCount = await executor.executeStatement(
    `UPDATE OR IGNORE myWords SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(row), word.id],
  );
  return changedCount > 0;
}

/** Keeps the stored review state. Returns false when the edit would duplicate another word. */
export function saveWordEdit(database: Database, edit: WordEdit, now: Date): Promise<boolean> {
  return database.runTransaction(async (executor) => {
    const word = await findMyWord(executor, edit.id);
    if (!word) throw new Error(`myWords has no row to edit: id=${edit.id}`);
    return updateMyWord(executor, { ...word, ...edit, updatedAt: now.toISOString() });
  });
}

/**
 * Returns the number of words added. Of two versions with the same `id` or the same word, the one
 * with the later `updatedAt` is kept. Call it in a transaction.
 */
export async function mergeMyWords(
  executor: SqlExecutor,
  words: readonly MyWord[],
): Promise<number> {
  const rows = words.map(buildRow);
  // Renames run first, so that the statements below can match versions by `normalizedWord` alone.
  await executor.executeStatement(
    `UPDATE OR IGNORE myWords SET normalizedWord = value ->> 'normalizedWord' FROM json_each(?)
     WHERE myWords.id = value ->> 'id' AND updatedAt < value ->> 'updatedAt'`,
    [JSON.stringify(rows, ['id', 'normalizedWord', 'updatedAt'])],
  );
  const addedCount = await insertRows(executor, 'myWords', rows);
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await insertRows(
    executor,
    'myWords',
    rows,
    `(normalizedWord) DO UPDATE SET ${assignments.join(', ')} WHERE excluded.updatedAt > updatedAt
     ON CONFLICT DO NOTHING`,
  );
  return addedCount;
}

export async function deleteMyWord(executor: SqlExecutor, id: string): Promise<void> {
  await executor.executeStatement('DELETE FROM myWords WHERE id = ?', [id]);
}

export function findMyWord(executor: SqlExecutor, id: string): Promise<MyWord | null> {
  return executor.selectFirst(`SELECT ${MY_WORD_COLUMNS} FROM myWords WHERE id = ?`, [id]);
}

export function findMyWordByForm(executor: SqlExecutor, form: string): Promise<MyWord | null> {
  return executor.selectFirst(
    `SELECT ${MY_WORD_COLUMNS} FROM myWords WHERE normalizedWord = ?1 OR sourceForm = ?1
     ORDER BY normalizedWord = ?1 DESC LIMIT 1`,
    [normalizeText(form)],
  );
}

/** Returns those of the normalized `forms` that are a saved word or the form it was saved from. */
export async function listSavedForms(
  executor: SqlExecutor,
  forms: readonly string[],
): Promise<string[]> {
  const rows = await executor.selectAll<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE value IN (SELECT normalizedWord FROM myWords) OR value IN (SELECT sourceForm FROM myWords)`,
    [JSON.stringify(forms)],
  );
  return rows.map((row) => row.value);
}

export function listAllMyWords(executor: SqlExecutor): Promise<MyWord[]> {
  return executor.selectAll(`SELECT ${MY_WORD_COLUMNS} FROM myWords ORDER BY createdAt`);
}

export function listMyWordsByIds(executor: SqlExecutor, ids: readonly string[]): Promise<MyWord[]> {
  return executor.selectAll(
    `SELECT ${MY_WORD_COLUMNS} FROM myWords WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Lists the newest words first. The query matches a word or either of its meanings. */
export function listMyWords(
  executor: SqlExecutor,
  { box, query }: WordFilters,
  { offset, limit }: { offset: number; limit: number },
): Promise<MyWord[]> {
  return executor.selectAll(
    `SELECT ${MY_WORD_COLUMNS} FROM myWords
     WHERE (?1 IS NULL OR box = ?1) AND (?2 = '' OR instr(searchText, ?2))
     ORDER BY createdAt DESC, rowid DESC LIMIT ?3 OFFSET ?4`,
    [box, normalizeSearchText(query), limit, offset],
  );
}

/** `today` is the local calendar day, as `yyyy-MM-dd`. */
export async function getWordCounts(executor: SqlExecutor, today: string): Promise<WordCounts> {
  // One statement, so that no write falls between the counts. Each subquery reads only an index.
  const counts = await executor.selectFirst<WordCounts>(
    `SELECT (SELECT count(*) FROM myWords) AS total,
       (SELECT count(*) FROM myWords WHERE box = 'learning') AS learning,
       (SELECT count(*) FROM myWords WHERE box = 'reviewing') AS reviewing,
       (SELECT count(*) FROM myWords WHERE box = 'mastered') AS mastered,
       (SELECT count(*) FROM myWords WHERE dueDate <= ?) AS due,
       (SELECT count(*) FROM myWords WHERE isSpellable = 1) AS spellable,
       (SELECT count(DISTINCT meaningKey) FROM myWords) AS distinctMeanings`,
    [today],
  );
  if (!counts) throw new Error(`The word count query returned no row: today=${today}`);
  return counts;
}
