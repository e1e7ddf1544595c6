import playerPageAsset from '@/assets/player.html';
import { SponsorBanner } from '@/components/ads/SponsorBanner';
import { DeviceDateTimeDialog } from '@/components/shared/DeviceDateTimeDialog';
import { createApiClient } from '@/lib/api/client';
import { StoreBilling } from '@/lib/services/billing/storeBilling';
import { createWebSocketCatalogueUpdates } from '@/lib/services/catalogueUpdates/webSocketCatalogueUpdates';
import { openDeviceDatabase } from '@/lib/services/database/openDeviceDatabase';
import { deviceFileExchange } from '@/lib/services/files/deviceFileExchange';
import { createDeviceNetworkMonitor } from '@/lib/services/network/deviceNetworkMonitor';
import { createWebViewPlayer } from '@/lib/services/player/createWebViewPlayer';
import { readTextAsset } from '@/lib/services/player/readTextAsset';
import { deviceRecognizer } from '@/lib/services/recognizer/deviceRecognizer';
import { deviceRecorder } from '@/lib/services/recorder/deviceRecorder';
import { deviceRecordingFiles } from '@/lib/services/recordingFiles/deviceRecordingFiles';
import { deviceReminderScheduler } from '@/lib/services/reminders/deviceReminderScheduler';
import type { Services } from '@/lib/services/services';
import { deviceSpeechSynthesizer } from '@/lib/services/speechSynthesizer/deviceSpeechSynthesizer';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiClient: createApiClient(apiUrl),
    openDatabase: openDeviceDatabase,
    networkMonitor: createDeviceNetworkMonitor(),
    catalogueUpdates: createWebSocketCatalogueUpdates(apiUrl),
    PlayerView: createWebViewPlayer(() => readTextAsset(playerPageAsset)),
    speechSynthesizer: deviceSpeechSynthesizer,
    recognizer: deviceRecognizer,
    recorder: deviceRecorder,
    recordingFiles: deviceRecordingFiles,
    billing: new StoreBilling(),
    reminderScheduler: deviceReminderScheduler,
    DateTimeDialog: DeviceDateTimeDialog,
    AdBanner: SponsorBanner,
    fileExchange: deviceFileExchange,
  };
}
