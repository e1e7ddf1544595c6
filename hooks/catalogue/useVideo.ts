import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CACHED_VIDEOS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDataSources } from '@/hooks/useDatabase';
import { loadVideo } from '@/lib/catalogue/downloads';
import type { CachedVideo } from '@/lib/database/videos';

export function useVideo(videoId: string): UseQueryResult<CachedVideo> {
  const sources = useDataSources();
  return useQuery({
    queryKey: [CACHED_VIDEOS_QUERY_KEY, 'video', videoId],
    queryFn: () => loadVideo(sources, videoId),
  });
}
