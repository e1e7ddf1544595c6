// Takes the place of the host's script in dev/player/fakePlayer.html.
import type { IframePlayerOptions } from '@/lib/services/player/page/iframeApi';
import { FakeIframePlayer } from '@/test/fakes/fakeIframePlayer';

import type { FakeMedia, FakePageCommand } from './fakeMedia';
import { startNarration } from './narration';
import { startPicture } from './picture';

const BUFFERING_DURATION_MS = 1500;

declare global {
  interface Window {
    /** Lets browser tests and benchmarks read the true media time. */
    fakePlayer: FakeIframePlayer;
  }
}

function installFakeApi(media: FakeMedia): void {
  const { video, lines, scenario } = media;
  window.YT = {
    Player: class extends FakeIframePlayer {
      constructor(_elementId: string, options: IframePlayerOptions) {
        super(options, { ...scenario, durationMs: video.durationSec * 1000 });
        window.fakePlayer = this;
        startPicture(this, video);
        if ('speechSynthesis' in window) startNarration(this, lines);
        if (scenario.bufferingIntervalMs) {
          setInterval(
            () => this.simulateBuffering(BUFFERING_DURATION_MS),
            scenario.bufferingIntervalMs,
          );
        }
      }
    },
  };
}

const receivePlayerCommand = window.receiveCommand;
window.receiveCommand = (command: FakePageCommand) => {
  if (command.media) installFakeApi(command.media);
  receivePlayerCommand(command);
};

// In the browser preview, the page is an iframe and has no WebView bridge.
window.ReactNativeWebView ??= { postMessage: (message) => window.parent.postMessage(message) };
window.onYouTubeIframeAPIReady();
