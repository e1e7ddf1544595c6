import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDataSources } from '@/hooks/useDatabase';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { downloadVideoPage } from '@/lib/catalogue/downloads';
import { hasNewerVideo } from '@/lib/catalogue/newestRow';

import type { VideoList } from './useVideoList';
import { useVisibleVideos } from './useVisibleVideos';

/** Tells whether the server has published a video that `latestVideos` does not show yet. */
export function useHasNewVideos(latestVideos: VideoList): boolean {
  const { catalogueUpdates } = useServices();
  const sources = useDataSources();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const {
    mutate: checkFirstPage,
    data: firstPage,
    submittedAt,
  } = useMutation({
    mutationFn: () => downloadVideoPage(sources, {}, 1),
  });
  const serverVideos = useVisibleVideos(firstPage?.items ?? []);

  useEffect(() => {
    if (isOnline && isInForeground) return catalogueUpdates.subscribe(() => checkFirstPage());
  }, [catalogueUpdates, checkFirstPage, isOnline, isInForeground]);

  return (
    submittedAt >= latestVideos.downloadedAtMs && hasNewerVideo(serverVideos, latestVideos.videos)
  );
}
