import type { ReactNode } from 'react';

import { PlayerPlaceholder } from '@/components/player/PlayerPlaceholder';
import { PlayerWorkspace } from '@/components/player/PlayerWorkspace';
import { ScreenContainer } from '@/components/ui';
import { useVideo } from '@/hooks/catalogue/useVideo';
import { useSavedPosition } from '@/hooks/player/useSavedPosition';
import { useSubtitleLines } from '@/hooks/player/useSubtitleLines';
import type { StackScreenProps } from '@/lib/navigation/routes';
import { getResumeTimeMs } from '@/lib/playback/timeline';

export function PlayerScreen({ route }: StackScreenProps<'Player'>): ReactNode {
  const { videoId, startMs, activity } = route.params;
  const video = useVideo(videoId);
  const lines = useSubtitleLines(videoId);
  const savedPosition = useSavedPosition(videoId);

  if (!video.data || !lines.data || savedPosition.isPending) {
    return (
      <PlayerPlaceholder
        video={video}
        lines={lines}
        isLoading={video.isPending || lines.isLoading || savedPosition.isPending}
      />
    );
  }

  const durationMs = video.data.durationSec * 1000;
  const resumeTimeMs = getResumeTimeMs(lines.data, savedPosition.data ?? 0, durationMs);
  return (
    <ScreenContainer hasBottomBar>
      <PlayerWorkspace
        // A link can change the parameters of the open screen.
        key={JSON.stringify(route.params)}
        video={video.data}
        lines={lines.data}
        startMs={startMs !== undefined && startMs <= durationMs ? startMs : resumeTimeMs}
        initialActivity={activity ?? { type: 'study' }}
      />
    </ScreenContainer>
  );
}
