import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/lib/services/network/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly isOnlineStore = createStore(() => true);

  readonly isOnline = this.isOnlineStore.getState;
  readonly subscribe = this.isOnlineStore.subscribe;

  setOnline(isOnline: boolean): void {
    this.isOnlineStore.setState(isOnline);
  }

  /** Wraps `fetch` so that requests fail while offline. */
  guardFetch(
    fetch: (request: Request) => Promise<Response>,
  ): (request: Request) => Promise<Response> {
    return (request) =>
      this.isOnline() ? fetch(request) : Promise.reject(new TypeError('Network request failed'));
  }
}
