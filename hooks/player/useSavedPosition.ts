import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/hooks/useDatabase';
import { findWatchEntry } from '@/lib/database/watchHistory';

/** Reads where the learner left the video, once per visit. */
export function useSavedPosition(videoId: string): UseQueryResult<number> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['savedPosition', videoId],
    queryFn: async () => (await findWatchEntry(database, videoId))?.positionMs ?? 0,
    gcTime: 0,
  });
}
