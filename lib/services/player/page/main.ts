// The player page's script. `npm run generate` bundles it into assets/player.html.
import type { PlayerCommand, PlayerEvent } from '@/lib/playback/protocol';

import type { IframePlayer, IframePlayerOptions } from './iframeApi';
import { PlayerBridge } from './playerBridge';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
    YT: { Player: new (elementId: string, options: IframePlayerOptions) => IframePlayer };
    onYouTubeIframeAPIReady: () => void;
    onIframeApiError: () => void;
    receiveCommand: (command: PlayerCommand) => void;
  }
}

function postEvent(event: PlayerEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

const bridge = new PlayerBridge({
  origin: window.origin,
  createPlayer: (options) => new window.YT.Player('player', options),
  postEvent,
});

window.receiveCommand = (command) => bridge.receiveCommand(command);
window.onYouTubeIframeAPIReady = () => postEvent({ type: 'pageLoaded' });
window.onIframeApiError = () => postEvent({ type: 'error', code: null });
window.addEventListener('pagehide', () => bridge.stopPolling());
