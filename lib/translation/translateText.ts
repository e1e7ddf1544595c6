import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { fetchTranslation } from '@/lib/api/translation';
import { findTranslation, saveTranslation } from '@/lib/database/translations';
import type { DataSources } from '@/lib/dataSources';
import { logFailure } from '@/lib/logging';

export async function translateText(
  { apiClient, database }: DataSources,
  lang: string,
  text: string,
): Promise<string> {
  const key = `${lang}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)}`;
  const cachedTranslation = await findTranslation(database, key);
  if (cachedTranslation !== null) return cachedTranslation;

  const translation = await fetchTranslation(apiClient, lang, text);
  await saveTranslation(database, { key, lang, text: translation }).catch(
    logFailure('caching a translation'),
  );
  return translation;
}
