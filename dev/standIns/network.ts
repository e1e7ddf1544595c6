import { createDeviceNetworkMonitor } from '@/lib/services/network/deviceNetworkMonitor';
import { FakeNetworkMonitor } from '@/test/fakes/fakeNetworkMonitor';

/** Follows the real connection, and lets the panel override it. */
export const networkMonitor = new FakeNetworkMonitor();

const deviceMonitor = createDeviceNetworkMonitor();
deviceMonitor.subscribe(() => networkMonitor.setOnline(deviceMonitor.isOnline()));
