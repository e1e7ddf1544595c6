import type { ReactNode } from 'react';

import { AppText, LinearProgress } from '@/components/ui';
import { useFinishedVideoCount } from '@/hooks/progress/useWatchHistory';
import { formatCount } from '@/lib/text/format';

export function PlaylistProgress({ videoIds }: { videoIds: string[] }): ReactNode {
  const finishedCount = useFinishedVideoCount(videoIds);
  const total = formatCount(videoIds.length, 'video');
  return (
    <>
      <AppText variant="caption" color="textMuted">
        {finishedCount > 0 ? `${finishedCount} of ${total}` : total}
      </AppText>
      <LinearProgress
        label="Videos watched"
        fraction={finishedCount / Math.max(1, videoIds.length)}
      />
    </>
  );
}
