import { PlaybackController } from '@/lib/playback/playbackController';
import type { FakePlayerBehaviour } from '@/test/fakes/fakeIframePlayer';
import { FakePlayerPage } from '@/test/fakes/fakePlayerPage';

import { buildLines, VIDEO_ID } from './factories';

/** Connects a controller to the real page script on the fake IFrame API, with fake timers. */
export function startPlayback(behaviour: Partial<FakePlayerBehaviour> = {}) {
  jest.useFakeTimers();
  const controller = new PlaybackController({
    videoId: VIDEO_ID,
    durationMs: behaviour.durationMs ?? 60_000,
    lines: buildLines(),
    startMs: 0,
    getNowMs: () => Date.now(),
  });
  const page = new FakePlayerPage((event) => controller.handleEvent(event), behaviour);
  controller.attachView((command) => page.sendCommand(command));
  jest.advanceTimersByTime(100);

  const highlightedIndexes = [];
  controller.store.subscribe((state, previousState) => {
    if (state.activeLineIndex !== previousState.activeLineIndex)
      highlightedIndexes.push(state.activeLineIndex);
  });

  return {
    controller,
    player: page.player,
    getState: controller.store.getState,
    highlightedIndexes,
  };
}
