import type { PlayerCommand, PlayerEvent } from '@/lib/playback/protocol';
import { PlayerBridge } from '@/lib/services/player/page/playerBridge';

import { FakeIframePlayer, type FakePlayerBehaviour } from './fakeIframePlayer';

const MESSAGE_DELAY_MS = 5;

/** The real page script on the fake IFrame API, without a browser. */
export class FakePlayerPage {
  player: FakeIframePlayer | undefined;
  private isOpen = true;
  private readonly bridge: PlayerBridge;

  constructor(onEvent: (event: PlayerEvent) => void, behaviour: Partial<FakePlayerBehaviour>) {
    const postEvent = (event: PlayerEvent): void => this.deliverMessage(() => onEvent(event));
    this.bridge = new PlayerBridge({
      origin: 'https://app.clipband',
      createPlayer: (options) => {
        this.player = new FakeIframePlayer(options, behaviour);
        return this.player;
      },
      postEvent,
    });
    postEvent({ type: 'pageLoaded' });
  }

  sendCommand(command: PlayerCommand): void {
    this.deliverMessage(() => this.bridge.receiveCommand(command));
  }

  close(): void {
    this.isOpen = false;
    this.bridge.stopPolling();
  }

  private deliverMessage(receiveMessage: () => void): void {
    setTimeout(() => {
      if (this.isOpen) receiveMessage();
    }, MESSAGE_DELAY_MS);
  }
}
