import { useQuery } from '@tanstack/react-query';

import { CACHED_VIDEOS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import type { Video } from '@/lib/api/types';
import { listHiddenVideoIds } from '@/lib/database/videos';

/** Removes the videos that the server lists but this phone's player has refused. */
export function useVisibleVideos(videos: Video[]): Video[] {
  const database = useDatabase();
  const { data: hiddenIds } = useQuery({
    queryKey: [CACHED_VIDEOS_QUERY_KEY, 'hiddenIds'],
    queryFn: () => listHiddenVideoIds(database),
  });
  return videos.filter((video) => !hiddenIds?.includes(video.id));
}
