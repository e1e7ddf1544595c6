import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({})),
}));

test.each([
  [{}, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
])('reads the network state %j as isOnline=%s', (networkState, expected) => {
  const monitor = createDeviceNetworkMonitor();

  jest.mocked(addNetworkStateListener).mock.lastCall[0](networkState);

  expect(monitor.isOnline()).toBe(expected);
});

test('queries the state again on returning to the foreground', async () => {
  const monitor = createDeviceNetworkMonitor();
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await new Promise(process.nextTick);

  expect(monitor.isOnline()).toBe(false);
});
