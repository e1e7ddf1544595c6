import type { ReactNode } from 'react';

import { useMistakeSession } from '@/hooks/mistakes/useMistakeSession';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';

import { MistakeSessionView } from './MistakeSessionView';

/** A set from the video that is open in the Player. */
export function VideoMistakes({ onClose }: { onClose: () => void }): ReactNode {
  const { video, lines } = usePlayerSession();
  const session = useMistakeSession({ video, lines });
  return <MistakeSessionView session={session} onClose={onClose} />;
}
