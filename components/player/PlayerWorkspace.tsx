import { type ReactNode, useEffect, useState } from 'react';

import { ActivityPane } from '@/components/drills/ActivityPane';
import { DrillHeader } from '@/components/drills/DrillHeader';
import { DrillPane } from '@/components/drills/DrillPane';
import { ListeningTestPane } from '@/components/listeningTest/ListeningTestPane';
import { VideoMistakes } from '@/components/mistakes/VideoMistakes';
import { ScreenHeader } from '@/components/ui';
import { useHasLimitedHeight } from '@/hooks/drills/useHasLimitedHeight';
import { OpenActivityContext } from '@/hooks/drills/useOpenActivity';
import { usePlaybackController } from '@/hooks/player/usePlaybackController';
import { PlayerSessionContext } from '@/hooks/player/usePlayerSession';
import { usePositionSaving } from '@/hooks/player/usePositionSaving';
import type { SubtitleLine } from '@/lib/api/types';
import type { CachedVideo } from '@/lib/database/videos';
import type { PlayerActivity } from '@/lib/playback/activity';
import { findLineIndex } from '@/lib/playback/timeline';

import { ActivityArea } from './ActivityArea';
import { PlayerHeader } from './PlayerHeader';
import { SpeedSheet } from './SpeedSheet';
import { StudyPane } from './StudyPane';
import { VideoSurface } from './VideoSurface';

interface Props {
  video: CachedVideo;
  lines: SubtitleLine[];
  startMs: number;
  initialActivity: PlayerActivity;
}

/** Keeps one player mounted while the activity under it changes. */
export function PlayerWorkspace({ video, lines, startMs, initialActivity }: Props): ReactNode {
  const controller = usePlaybackController(video, lines, startMs);
  usePositionSaving(controller, video);
  const hasLimitedHeight = useHasLimitedHeight();
  const [activity, setActivity] = useState(initialActivity);
  const [initialLineIndex] = useState(() => findLineIndex(lines, startMs) ?? 0);
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);
  const drill = activity.type === 'drill' ? activity : null;
  const lineIndex = drill?.lineIndex ?? initialLineIndex;
  const acceptsTyping = drill ? drill.kind === 'listen' : activity.type !== 'study';
  const isCompact = acceptsTyping && hasLimitedHeight;

  const startsPlaying = initialActivity.type === 'study' && initialActivity.startsPlaying;
  useEffect(() => {
    if (startsPlaying) controller.seekToLine(initialLineIndex);
  }, [controller, initialLineIndex, startsPlaying]);

  function openActivity(nextActivity: PlayerActivity): void {
    controller.setRepeating(false);
    setActivity(nextActivity);
  }

  function closeActivity(): void {
    setIsSpeedSheetOpen(false);
    setActivity({ type: 'study' });
  }

  const headerProps = { onClose: closeActivity, onSpeedPress: () => setIsSpeedSheetOpen(true) };
  const drillTitle =
    lineIndex < lines.length ? `Line ${lineIndex + 1} of ${lines.length}` : 'Summary';
  const headers: Record<PlayerActivity['type'], ReactNode> = {
    study: <PlayerHeader />,
    drill: <DrillHeader title={drillTitle} {...headerProps} />,
    mistakes: <DrillHeader title="My mistakes" {...headerProps} />,
    listeningTest: <ScreenHeader title="Listening test" onClose={closeActivity} />,
  };

  return (
    <PlayerSessionContext value={{ video, lines, controller }}>
      <OpenActivityContext value={openActivity}>
        {!isCompact && headers[activity.type]}
        <VideoSurface />
        <ActivityArea>
          {activity.type === 'study' ? (
            <StudyPane />
          ) : (
            <ActivityPane isCovered={isSpeedSheetOpen} onClose={closeActivity}>
              {drill && (
                <DrillPane
                  kind={drill.kind}
                  lineIndex={lineIndex}
                  isCompact={isCompact}
                  onClose={closeActivity}
                />
              )}
              {activity.type === 'mistakes' && <VideoMistakes onClose={closeActivity} />}
              {activity.type === 'listeningTest' && (
                <ListeningTestPane initialDraft={activity.draft} onClose={closeActivity} />
              )}
            </ActivityPane>
          )}
          {isSpeedSheetOpen && <SpeedSheet onClose={() => setIsSpeedSheetOpen(false)} />}
        </ActivityArea>
      </OpenActivityContext>
    </PlayerSessionContext>
  );
}
