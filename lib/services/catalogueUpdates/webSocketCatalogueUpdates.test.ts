import { createWebSocketCatalogueUpdates } from './webSocketCatalogueUpdates';

function subscribeToUpdates() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sockets = [];
  global.WebSocket = jest.fn((url) => {
    sockets.push({ url, close: jest.fn() });
    return sockets.at(-1);
  });
  const onChange = jest.fn();
  const unsubscribe = createWebSocketCatalogueUpdates('https://api.test').subscribe(onChange);
  return { sockets, onChange, unsubscribe };
}

afterEach(() => jest.mocked(Math.random).mockRestore());

test('connects to the secure socket address of an https server', () => {
  expect(subscribeToUpdates().sockets[0].url).toBe('wss://api.test/catalogue/updates');
});

test('reports a burst of messages as one change', () => {
  const { sockets, onChange } = subscribeToUpdates();

  sockets[0].onmessage();
  sockets[0].onmessage();
  jest.advanceTimersByTime(5000);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('doubles the delay after each failed connection', () => {
  const { sockets } = subscribeToUpdates();
  sockets[0].onclose();
  jest.advanceTimersByTime(1000);

  sockets[1].onclose();

  jest.advanceTimersByTime(1999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('reports a possible change after reconnecting', () => {
  const { sockets, onChange } = subscribeToUpdates();
  sockets[0].onclose();
  jest.advanceTimersByTime(1000);

  sockets[1].onopen();
  jest.advanceTimersByTime(5000);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('stops reconnecting once unsubscribed', () => {
  const { sockets, unsubscribe } = subscribeToUpdates();
  sockets[0].onclose();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
