import { useEffect } from 'react';

import { CACHED_VIDEOS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { type CachedVideo, markVideoAvailable, markVideoUnavailable } from '@/lib/database/videos';
import type { PlaybackController } from '@/lib/playback/playbackController';

/** Marks a video that the player refuses, and clears the mark when the video plays again. */
export function useAvailabilityMark(
  controller: PlaybackController,
  { id, embeddable, isUnavailable }: CachedVideo,
): void {
  const { mutate: saveAvailability } = useDatabaseMutation(
    CACHED_VIDEOS_QUERY_KEY,
    (database, isAvailable: boolean) =>
      isAvailable
        ? markVideoAvailable(database, id)
        : markVideoUnavailable(database, id, Date.now()),
  );

  useEffect(() => {
    if (!embeddable) return controller.markUnavailable();
    return controller.store.subscribe((state, previousState) => {
      if (state.status === 'unavailable' && previousState.status !== 'unavailable')
        saveAvailability(false);
      if (isUnavailable && state.hasPlayed && !previousState.hasPlayed) saveAvailability(true);
    });
  }, [controller, embeddable, isUnavailable, saveAvailability]);
}
