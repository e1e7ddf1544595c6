import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { ActivityPane } from '@/components/drills/ActivityPane';
import { DrillHeader } from '@/components/drills/DrillHeader';
import { ActivityArea } from '@/components/player/ActivityArea';
import { SpeedSheet } from '@/components/player/SpeedSheet';
import { VideoSurface } from '@/components/player/VideoSurface';
import { useHasLimitedHeight } from '@/hooks/drills/useHasLimitedHeight';
import type { MistakeSession } from '@/hooks/mistakes/useMistakeSession';
import { usePlaybackController } from '@/hooks/player/usePlaybackController';
import { PlayerSessionContext } from '@/hooks/player/usePlayerSession';
import type { MistakeItem } from '@/lib/mistakes/selectMistakeSet';
import { showToast } from '@/stores/toastStore';

import { MistakeExercise } from './MistakeExercise';

interface Props {
  item: MistakeItem;
  session: MistakeSession;
  onClose: () => void;
}

/** Plays a set's lines from one video, so its parent gives it a `key` per video. */
export function MistakesPlayer({ item, session, onClose }: Props): ReactNode {
  const { video, lines } = item.source;
  const controller = usePlaybackController(video, lines, item.line.startMs);
  const isUnavailable = useStore(controller.store, ({ status }) => status === 'unavailable');
  const hasLimitedHeight = useHasLimitedHeight();
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);

  const skipVideo = useEffectEvent(() => {
    showToast('Skipped a video that is no longer available.');
    session.skipVideo();
  });
  useEffect(() => {
    if (isUnavailable) skipVideo();
  }, [isUnavailable]);

  return (
    <PlayerSessionContext value={{ video, lines, controller }}>
      {!hasLimitedHeight && (
        <DrillHeader
          title="My mistakes"
          onClose={onClose}
          onSpeedPress={() => setIsSpeedSheetOpen(true)}
        />
      )}
      <VideoSurface />
      <ActivityArea>
        <ActivityPane isCovered={isSpeedSheetOpen} onClose={onClose}>
          <MistakeExercise item={item} session={session} />
        </ActivityPane>
        {isSpeedSheetOpen && <SpeedSheet onClose={() => setIsSpeedSheetOpen(false)} />}
      </ActivityArea>
    </PlayerSessionContext>
  );
}
