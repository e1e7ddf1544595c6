import type { CatalogueUpdates } from './catalogueUpdates';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** An import sends a message per video. Those within this window count as one change. */
const CHANGE_WINDOW_MS = 5000;

/** Keeps all open phones from calling the server at the same moment. */
function addJitter(delayMs: number): number {
  return delayMs * (0.5 + Math.random() / 2);
}

function getBackoffMs(failureCount: number): number {
  return addJitter(Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS));
}

export function createWebSocketCatalogueUpdates(apiUrl: string): CatalogueUpdates {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/catalogue/updates`;
  return {
    subscribe(onChange) {
      let socket: WebSocket;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
      let changeTimer: ReturnType<typeof setTimeout> | undefined;
      let failureCount = 0;

      function scheduleChange(): void {
        changeTimer ??= setTimeout(() => {
          changeTimer = undefined;
          onChange();
        }, addJitter(CHANGE_WINDOW_MS));
      }

      function openSocket(): void {
        socket = new WebSocket(socketUrl);
        socket.onmessage = scheduleChange;
        socket.onopen = () => {
          // The server does not replay the changes made while the socket was closed.
          if (failureCount > 0) scheduleChange();
          failureCount = 0;
        };
        socket.onclose = () => {
          reconnectTimer = setTimeout(openSocket, getBackoffMs(failureCount));
          failureCount += 1;
        };
      }

      openSocket();
      return () => {
        clearTimeout(reconnectTimer);
        clearTimeout(changeTimer);
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
