import type { Ref } from 'react';

import type { PlayerCommand, PlayerEvent } from '@/lib/playback/protocol';

export interface PlayerViewHandle {
  sendCommand: (command: PlayerCommand) => void;
}

/** A view that fills its parent with the player page and carries messages to and from it. */
export interface PlayerViewProps {
  ref: Ref<PlayerViewHandle>;
  onEvent: (event: PlayerEvent) => void;
}
