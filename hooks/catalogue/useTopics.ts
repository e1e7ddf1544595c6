import { type CachedResponse, useCachedResponse } from '@/hooks/useCachedResponse';
import { fetchTopics } from '@/lib/api/catalogue';

export function useTopics(): CachedResponse<string[]> {
  return useCachedResponse('topics', ({ apiClient }) => fetchTopics(apiClient));
}
