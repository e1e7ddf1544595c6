import { type ApiClient, sendRequest } from './client';
import type { Language } from './types';

export async function fetchTranslation(
  apiClient: ApiClient,
  lang: string,
  text: string,
): Promise<string> {
  const translation = await sendRequest((signal) =>
    apiClient.POST('/translate', { body: { lang, text }, signal }),
  );
  return translation.text;
}

export async function fetchLanguages(apiClient: ApiClient): Promise<Language[]> {
  const { items } = await sendRequest((signal) => apiClient.GET('/languages', { signal }));
  return items;
}
