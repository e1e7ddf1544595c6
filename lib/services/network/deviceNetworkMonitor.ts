import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/logging';

import type { NetworkMonitor } from './networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const isOnlineStore = createStore(() => true);

  function applyNetworkState({ isConnected }: NetworkState): void {
    isOnlineStore.setState(isConnected !== false);
  }

  function queryNetworkState(): void {
    getNetworkStateAsync().then(applyNetworkState, logFailure('querying the network state'));
  }

  addNetworkStateListener(applyNetworkState);
  // Android sends no event for a change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') queryNetworkState();
  });
  queryNetworkState();

  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
