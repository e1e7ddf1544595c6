import type { ReactNode } from 'react';

import { usePlaybackController } from '@/hooks/player/usePlaybackController';
import { PlayerSessionContext } from '@/hooks/player/usePlayerSession';
import type { SubtitleLine } from '@/lib/api/types';
import type { CachedVideo } from '@/lib/database/videos';

import { ActivityArea } from './ActivityArea';
import { PlayerHeader } from './PlayerHeader';
import { StudyPane } from './StudyPane';
import { VideoSurface } from './VideoSurface';

interface Props {
  video: CachedVideo;
  lines: SubtitleLine[];
  startMs: number;
}

/** Keeps one player mounted while the activity under it changes. */
export function PlayerWorkspace({ video, lines, startMs }: Props): ReactNode {
  const controller = usePlaybackController(video, lines, startMs);
  return (
    <PlayerSessionContext value={{ video, lines, controller }}>
      <PlayerHeader />
      <VideoSurface />
      <ActivityArea>
        <StudyPane />
      </ActivityArea>
    </PlayerSessionContext>
  );
}
