import { type ReactNode, useState } from 'react';

import { DrillHeader } from '@/components/drills/DrillHeader';
import { DrillPane } from '@/components/drills/DrillPane';
import { useHasLimitedHeight } from '@/hooks/drills/useHasLimitedHeight';
import { OpenDrillContext } from '@/hooks/drills/useOpenDrill';
import { usePlaybackController } from '@/hooks/player/usePlaybackController';
import { PlayerSessionContext } from '@/hooks/player/usePlayerSession';
import type { SubtitleLine } from '@/lib/api/types';
import type { CachedVideo } from '@/lib/database/videos';
import type { DrillKind, PlayerActivity } from '@/lib/playback/activity';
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
  const hasLimitedHeight = useHasLimitedHeight();
  const [activity, setActivity] = useState(initialActivity);
  const [initialLineIndex] = useState(() => findLineIndex(lines, startMs) ?? 0);
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);
  const drill = activity.type === 'drill' ? activity : null;
  const lineIndex = drill?.lineIndex ?? initialLineIndex;
  const isCompact = drill?.kind === 'listen' && hasLimitedHeight;

  function openDrill(kind: DrillKind, drillLineIndex: number): void {
    controller.setRepeating(false);
    setActivity({ type: 'drill', kind, lineIndex: drillLineIndex });
  }

  function closeActivity(): void {
    setIsSpeedSheetOpen(false);
    setActivity({ type: 'study' });
  }

  return (
    <PlayerSessionContext value={{ video, lines, controller }}>
      <OpenDrillContext value={openDrill}>
        {activity.type === 'study' && <PlayerHeader />}
        {drill && !isCompact && (
          <DrillHeader
            title={
              lineIndex < lines.length ? `Line ${lineIndex + 1} of ${lines.length}` : 'Summary'
            }
            onClose={closeActivity}
            onSpeedPress={() => setIsSpeedSheetOpen(true)}
          />
        )}
        <VideoSurface />
        <ActivityArea>
          {activity.type === 'study' && <StudyPane />}
          {drill && (
            <DrillPane
              kind={drill.kind}
              lineIndex={lineIndex}
              isCompact={isCompact}
              isCovered={isSpeedSheetOpen}
              onClose={closeActivity}
            />
          )}
          {isSpeedSheetOpen && <SpeedSheet onClose={() => setIsSpeedSheetOpen(false)} />}
        </ActivityArea>
      </OpenDrillContext>
    </PlayerSessionContext>
  );
}
