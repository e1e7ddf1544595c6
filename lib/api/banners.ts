import { type ApiClient, sendRequest } from './client';
import type { Banner } from './types';

export async function fetchBanners(apiClient: ApiClient): Promise<Banner[]> {
  const { items } = await sendRequest((signal) => apiClient.GET('/banners', { signal }));
  return items;
}
