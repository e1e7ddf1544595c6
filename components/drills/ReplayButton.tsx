import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { usePlaybackState, usePlayerSession } from '@/hooks/player/usePlayerSession';
import { canPlayVideo } from '@/lib/playback/playerConnection';

interface Props {
  lineIndex: number;
  disabled?: boolean;
  variant?: 'outline' | 'text';
  'aria-label'?: string;
}

export function ReplayButton({ lineIndex, disabled = false, ...buttonProps }: Props): ReactNode {
  const { controller } = usePlayerSession();
  const canPlay = usePlaybackState((state) => canPlayVideo(state.status));
  return (
    <Button
      variant="outline"
      icon="rotate-left"
      label="Replay"
      disabled={disabled || !canPlay}
      onPress={() => void controller.playLines(lineIndex)}
      {...buttonProps}
    />
  );
}
