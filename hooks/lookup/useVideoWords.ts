import { type CachedResponse, useCachedResponse } from '@/hooks/useCachedResponse';
import type { VideoWord } from '@/lib/api/types';
import { fetchVideoWords } from '@/lib/api/videos';

export function useVideoWords(videoId: string): CachedResponse<VideoWord[]> {
  return useCachedResponse(`words/${videoId}`, ({ apiClient }) =>
    fetchVideoWords(apiClient, videoId),
  );
}
