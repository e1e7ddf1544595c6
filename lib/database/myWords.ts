import { normalizeText } from '@/lib/text/normalize';
import type { MyWord } from '@/lib/vocabulary/myWord';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

/** Skips words that are already saved, and returns the number added. */
export function insertMyWords(executor: SqlExecutor, words: readonly MyWord[]): Promise<number> {
  const rows = words.map((word) => ({ ...word, normalizedWord: normalizeText(word.word) }));
  return insertRows(executor, 'myWords', rows);
}

export function findMyWordByForm(executor: SqlExecutor, form: string): Promise<MyWord | null> {
  return executor.selectFirst(
    `SELECT * FROM myWords WHERE normalizedWord = ?1 OR sourceForm = ?1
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
