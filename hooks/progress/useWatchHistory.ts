import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { WATCH_HISTORY_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import { listWatchEntries } from '@/lib/database/watchHistory';
import type { WatchEntry } from '@/lib/playback/watchEntry';

/** Entries by video id, most recently watched first. */
type WatchHistory = ReadonlyMap<string, WatchEntry>;

export function useWatchHistory<Selection>(
  select: (history: WatchHistory) => Selection,
): UseQueryResult<Selection> {
  const database = useDatabase();
  return useQuery({
    queryKey: [WATCH_HISTORY_QUERY_KEY, 'all'],
    queryFn: async () =>
      new Map((await listWatchEntries(database)).map((entry) => [entry.videoId, entry])),
    select,
  });
}

export function useWatchedFraction(videoId: string): number {
  return useWatchHistory((history) => history.get(videoId)?.watchedFraction).data ?? 0;
}

export function useFinishedVideoCount(videoIds: readonly string[]): number {
  return (
    useWatchHistory(
      (history) => videoIds.filter((id) => history.get(id)?.watchedFraction === 1).length,
    ).data ?? 0
  );
}
