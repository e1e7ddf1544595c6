import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { FakeIframePlayer } from '@/test/fakes/fakeIframePlayer';

function loadShippedPage() {
  jest.useFakeTimers();
  const events = [];
  const window = {
    origin: 'https://app.clipband',
    addEventListener: jest.fn(),
    ReactNativeWebView: { postMessage: (message) => events.push(JSON.parse(message)) },
    YT: { Player: jest.fn((_elementId, options) => new FakeIframePlayer(options)) },
  };
  const [, script] = /<script>(.*?)<\/script>/s.exec(readFileSync('assets/player.html', 'utf8'));
  runInNewContext(script, { window, Date, setTimeout, clearTimeout });
  return { window, events };
}

test("creates an inline player with the page's origin and a start in whole seconds", () => {
  const { window } = loadShippedPage();

  window.receiveCommand({ type: 'load', videoId: 'hometown001', startMs: 4900 });

  expect(window.YT.Player.mock.calls[0][1].playerVars).toEqual({
    playsinline: 1,
    enablejsapi: 1,
    rel: 0,
    origin: 'https://app.clipband',
    start: 4,
  });
});

test('reports the time every 200 ms during playback', () => {
  const { window, events } = loadShippedPage();
  window.receiveCommand({ type: 'load', videoId: 'hometown001', startMs: 0 });
  window.receiveCommand({ type: 'play' });
  jest.advanceTimersByTime(1000);
  events.length = 0;

  jest.advanceTimersByTime(1000);

  expect(events.map((event) => event.type)).toEqual(['time', 'time', 'time', 'time', 'time']);
});

test("reports an error without a code when the host's script does not load", () => {
  const { window, events } = loadShippedPage();

  window.onIframeApiError();

  expect(events).toEqual([{ type: 'error', code: null }]);
});
