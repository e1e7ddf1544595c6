import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { WATCH_HISTORY_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import type { Video } from '@/lib/api/types';
import { upsertWatchEntries } from '@/lib/database/watchHistory';
import { logFailure } from '@/lib/logging';
import type { PlaybackController } from '@/lib/playback/playbackController';
import { getWatchedFraction } from '@/lib/playback/timeline';

const SAVE_INTERVAL_MS = 5000;

/** Saves the position at intervals during playback, on every pause, and on leaving. */
export function usePositionSaving(
  controller: PlaybackController,
  { id: videoId, durationSec }: Video,
): void {
  const database = useDatabase();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function savePosition(): Promise<void> {
      if (!controller.store.getState().hasPlayed) return;
      const positionMs = controller.getTimeMs();
      await upsertWatchEntries(database, [
        {
          videoId,
          positionMs,
          watchedFraction: getWatchedFraction(positionMs, durationSec * 1000),
          watchedAt: new Date().toISOString(),
        },
      ]).catch(logFailure('saving the position'));
    }

    // Other screens reload only once playback stops, so that they never delay a highlight.
    async function publishPosition(): Promise<void> {
      await savePosition();
      await queryClient.invalidateQueries({ queryKey: [WATCH_HISTORY_QUERY_KEY] });
    }

    const timer = setInterval(() => {
      if (controller.store.getState().isPlaying) void savePosition();
    }, SAVE_INTERVAL_MS);
    const unsubscribe = controller.store.subscribe((state, previousState) => {
      if (previousState.isPlaying && !state.isPlaying) void publishPosition();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      void publishPosition();
    };
  }, [controller, database, durationSec, queryClient, videoId]);
}
