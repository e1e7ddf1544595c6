import type { ReactNode } from 'react';

import { useVideo } from '@/hooks/catalogue/useVideo';

/** The title of the video that a record refers to, for use inside a text element. */
export function VideoTitle({ videoId }: { videoId: string }): ReactNode {
  return useVideo(videoId).data?.title ?? 'Video';
}
