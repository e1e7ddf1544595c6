import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SponsorBanner } from '@/components/ads/SponsorBanner';
import { createApiClient } from '@/lib/api/client';
import { createWebSocketCatalogueUpdates } from '@/lib/services/catalogueUpdates/webSocketCatalogueUpdates';
import { openDeviceDatabase } from '@/lib/services/database/openDeviceDatabase';
import { deviceFileExchange } from '@/lib/services/files/deviceFileExchange';
import type { Services } from '@/lib/services/services';
import { deviceSpeechSynthesizer } from '@/lib/services/speechSynthesizer/deviceSpeechSynthesizer';

import { DevPlayerView } from './player/DevPlayerView';
import { DEV_API_PORT } from './ports';
import { billing } from './standIns/billing';
import { browserFileExchange } from './standIns/browserFileExchange';
import { recognizer, recorder, recordingFiles } from './standIns/microphone';
import { networkMonitor } from './standIns/network';

/** The dev API runs on the machine that served this bundle. */
function getApiUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}

export function createDevServices(): Services {
  const apiUrl = getApiUrl();
  return {
    apiClient: createApiClient(apiUrl, networkMonitor.guardFetch(fetch)),
    openDatabase: openDeviceDatabase,
    networkMonitor,
    catalogueUpdates: createWebSocketCatalogueUpdates(apiUrl),
    PlayerView: DevPlayerView,
    speechSynthesizer: deviceSpeechSynthesizer,
    recognizer,
    recorder,
    recordingFiles,
    billing,
    AdBanner: SponsorBanner,
    fileExchange: Platform.OS === 'web' ? browserFileExchange : deviceFileExchange,
  };
}
