import { type ApiClient, sendRequest } from './client';
import type { paths } from './schema';
import type { CataloguePage } from './types';

export type CatalogueQuery = NonNullable<paths['/catalogue']['get']['parameters']['query']>;

export function fetchCataloguePage(
  apiClient: ApiClient,
  query: CatalogueQuery,
): Promise<CataloguePage> {
  return sendRequest((signal) => apiClient.GET('/catalogue', { params: { query }, signal }));
}

export async function fetchTopics(apiClient: ApiClient): Promise<string[]> {
  const { items } = await sendRequest((signal) => apiClient.GET('/topics', { signal }));
  return items;
}
