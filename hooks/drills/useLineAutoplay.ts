import { useEffect } from 'react';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';

/** Plays a line once when an exercise opens, and pauses the video when it closes. */
export function useLineAutoplay(lineIndex: number): void {
  const { controller } = usePlayerSession();
  useEffect(() => {
    void controller.playLines(lineIndex);
    return () => controller.pauseVideo();
  }, [controller, lineIndex]);
}
