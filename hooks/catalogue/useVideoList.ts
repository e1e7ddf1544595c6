import { useInfiniteQuery } from '@tanstack/react-query';

import { CACHED_VIDEOS_QUERY_KEY, SERVER_QUERY_KEY } from '@/hooks/queryKeys';
import { useDataSources } from '@/hooks/useDatabase';
import type { Video } from '@/lib/api/types';
import { downloadVideoPage } from '@/lib/catalogue/downloads';
import type { VideoFilters, VideoPage } from '@/lib/catalogue/filters';
import { getCachedVideoPage } from '@/lib/database/videos';

import { useVisibleVideos } from './useVisibleVideos';

export interface VideoList {
  videos: Video[];
  isLoading: boolean;
  isLoadingMore: boolean;
  /** The server did not answer. `videos` may still hold cached ones. */
  hasFailed: boolean;
  hasMore: boolean;
  /** 0 until the server has answered. */
  downloadedAtMs: number;
  loadMore: () => void;
}

const PAGING_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: ({ hasMore, page }: VideoPage) => (hasMore ? page + 1 : null),
};

/** A video published between two requests pushes the last row of one page onto the next. */
function joinPages(pages: VideoPage[] = []): Video[] {
  const videos = pages.flatMap((page) => page.items);
  return [...new Map(videos.map((video) => [video.id, video])).values()];
}

/** Shows the cached videos at once, and the server's pages when they arrive. */
export function useVideoList(filters: VideoFilters): VideoList {
  const sources = useDataSources();
  const cacheQuery = useInfiniteQuery({
    queryKey: [CACHED_VIDEOS_QUERY_KEY, 'list', filters],
    queryFn: ({ pageParam }) => getCachedVideoPage(sources.database, filters, pageParam),
    ...PAGING_OPTIONS,
  });
  const serverQuery = useInfiniteQuery({
    queryKey: [SERVER_QUERY_KEY, 'list', filters],
    queryFn: ({ pageParam }) => downloadVideoPage(sources, filters, pageParam),
    ...PAGING_OPTIONS,
  });

  const query = serverQuery.data ? serverQuery : cacheQuery;
  const videos = useVisibleVideos(joinPages(query.data?.pages));
  return {
    videos,
    isLoading: videos.length === 0 && (cacheQuery.isPending || serverQuery.isPending),
    isLoadingMore: query.isFetchingNextPage,
    hasFailed: serverQuery.isError,
    hasMore: query.hasNextPage,
    downloadedAtMs: serverQuery.dataUpdatedAt,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
