import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

interface TranslationCache {
  key: string;
  lang: string;
  text: string;
}

export async function findTranslation(executor: SqlExecutor, key: string): Promise<string | null> {
  const row = await executor.selectFirst<{ text: string }>(
    'SELECT text FROM translations WHERE key = ?',
    [key],
  );
  return row && row.text;
}

export async function saveTranslation(
  executor: SqlExecutor,
  translation: TranslationCache,
): Promise<void> {
  await insertRows(executor, 'translations', [translation]);
}

export async function evictTranslations(executor: SqlExecutor, maxCount: number): Promise<void> {
  await executor.executeStatement(
    'DELETE FROM translations WHERE rowid <= (SELECT max(rowid) FROM translations) - ?',
    [maxCount],
  );
}
