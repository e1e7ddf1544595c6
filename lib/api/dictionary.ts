import { type ApiClient, isNotFoundError, sendRequest } from './client';
import type { DictionaryEntry } from './types';

/** Returns null for a word that the dictionary lacks. The sense that fits `context` is first. */
export async function fetchDictionaryEntry(
  apiClient: ApiClient,
  word: string,
  context?: string,
): Promise<DictionaryEntry | null> {
  const params = { path: { word }, query: { context } };
  try {
    return await sendRequest((signal) => apiClient.GET('/dictionary/{word}', { params, signal }));
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}
