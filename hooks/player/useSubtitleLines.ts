import { type CachedResponse, useCachedResponse } from '@/hooks/useCachedResponse';
import type { SubtitleLine } from '@/lib/api/types';
import { fetchSubtitleLines } from '@/lib/api/videos';

export function useSubtitleLines(videoId: string): CachedResponse<SubtitleLine[]> {
  return useCachedResponse(`subtitles/${videoId}`, ({ apiClient }) =>
    fetchSubtitleLines(apiClient, videoId),
  );
}
