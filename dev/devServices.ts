import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SponsorBanner } from '@/components/ads/SponsorBanner';
import { DeviceDateTimeDialog } from '@/components/shared/DeviceDateTimeDialog';
import { createApiClient } from '@/lib/api/client';
import { createWebSocketCatalogueUpdates } from '@/lib/services/catalogueUpdates/webSocketCatalogueUpdates';
import { openDeviceDatabase } from '@/lib/services/database/openDeviceDatabase';
import { deviceFileExchange } from '@/lib/services/files/deviceFileExchange';
import type { Services } from '@/lib/services/services';
import { deviceSpeechSynthesizer } from '@/lib/services/speechSynthesizer/deviceSpeechSynthesizer';
import { FakeReminderScheduler } from '@/test/fakes/fakeReminderScheduler';

import { DevPlayerView } from './player/DevPlayerView';
import { DEV_API_PORT } from './ports';
import { billing } from './standIns/billing';
import { BrowserDateTimeDialog } from './standIns/BrowserDateTimeDialog';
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
    reminderScheduler: new FakeReminderScheduler(),
    DateTimeDialog: Platform.OS === 'web' ? BrowserDateTimeDialog : DeviceDateTimeDialog,
    AdBanner: SponsorBanner,
    fileExchange: Platform.OS === 'web' ? browserFileExchange : deviceFileExchange,
  };
}
