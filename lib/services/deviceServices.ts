import playerPageAsset from '@/assets/player.html';
import { createApiClient } from '@/lib/api/client';

import { createWebSocketCatalogueUpdates } from './catalogueUpdates/webSocketCatalogueUpdates';
import { openDeviceDatabase } from './database/openDeviceDatabase';
import { createDeviceNetworkMonitor } from './network/deviceNetworkMonitor';
import { createWebViewPlayer } from './player/createWebViewPlayer';
import { readTextAsset } from './player/readTextAsset';
import type { Services } from './services';
import { deviceSpeechSynthesizer } from './speechSynthesizer/deviceSpeechSynthesizer';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiClient: createApiClient(apiUrl),
    openDatabase: openDeviceDatabase,
    networkMonitor: createDeviceNetworkMonitor(),
    catalogueUpdates: createWebSocketCatalogueUpdates(apiUrl),
    PlayerView: createWebViewPlayer(() => readTextAsset(playerPageAsset)),
    speechSynthesizer: deviceSpeechSynthesizer,
  };
}
