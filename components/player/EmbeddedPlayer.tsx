import { type ReactNode, useLayoutEffect, useRef } from 'react';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useServices } from '@/hooks/useServices';
import type { PlayerViewHandle } from '@/lib/services/player/playerView';

export function EmbeddedPlayer(): ReactNode {
  const { PlayerView } = useServices();
  const { controller } = usePlayerSession();
  const viewRef = useRef<PlayerViewHandle>(null);

  useLayoutEffect(
    () => controller.attachView((command) => viewRef.current?.sendCommand(command)),
    [controller],
  );

  return <PlayerView ref={viewRef} onEvent={(event) => controller.handleEvent(event)} />;
}
