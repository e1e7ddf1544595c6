import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import type { Settings } from '@/lib/settings/settings';
import { answerConfirmation } from '@/stores/confirmationStore';
import { hydrateSettings, saveSettings } from '@/stores/settingsStore';
import { hideToast } from '@/stores/toastStore';
import type { FakeApiData } from '@/test/fakes/fakeApiData';
import { FakeBilling } from '@/test/fakes/fakeBilling';
import { FakeCatalogueUpdates } from '@/test/fakes/fakeCatalogueUpdates';
import { FakeDateTimeDialog } from '@/test/fakes/FakeDateTimeDialog';
import { FakeFileExchange } from '@/test/fakes/fakeFileExchange';
import { createFakePlayerView } from '@/test/fakes/fakePlayerView';
import { FakeRecognizer } from '@/test/fakes/fakeRecognizer';
import { FakeRecorder } from '@/test/fakes/fakeRecorder';
import { FakeRecordingFiles } from '@/test/fakes/fakeRecordingFiles';
import { FakeReminderScheduler } from '@/test/fakes/fakeReminderScheduler';
import { FakeSpeechSynthesizer } from '@/test/fakes/fakeSpeechSynthesizer';
import { PlaceholderAdBanner } from '@/test/fakes/PlaceholderAdBanner';

import { advanceTime } from './actions';
import { createTestDataSources } from './dataSources';
import { NOW, VIDEO_ID } from './factories';
import { installSystemEvents } from './systemEvents';

interface LaunchOptions {
  apiData?: Partial<FakeApiData>;
  settings?: Partial<Settings>;
  languageTag?: string;
  /** The link that starts the app. */
  url?: string;
  /** Sets up stored data and fakes before the app starts. */
  prepare?: (device: FakeDevice) => unknown;
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** The app's `Services`, together with the fakes that a test can inspect and steer. */
async function createFakeDevice(apiData?: Partial<FakeApiData>) {
  const sources = await createTestDataSources(apiData);
  const { PlayerView, behaviour, pages } = createFakePlayerView();
  const recordingFiles = new FakeRecordingFiles();
  return {
    ...sources,
    openDatabase: async () => sources.connection,
    catalogueUpdates: new FakeCatalogueUpdates(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    recognizer: new FakeRecognizer(),
    recorder: new FakeRecorder(recordingFiles),
    recordingFiles,
    billing: new FakeBilling(),
    reminderScheduler: new FakeReminderScheduler(),
    DateTimeDialog: FakeDateTimeDialog,
    AdBanner: PlaceholderAdBanner,
    fileExchange: new FakeFileExchange(),
    PlayerView,
    playerBehaviour: behaviour,
    playerPages: pages,
    getPlayer: () => pages.at(-1).player,
  };
}

async function renderApp(device: FakeDevice, url: string | null = null) {
  await act(() => {
    hideToast();
    answerConfirmation(false);
  });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await render(<App services={device} />);
  await advanceTime(100);
}

/** Starts a fresh install with fake timers at `NOW`. */
export async function launchApp({
  apiData,
  settings,
  languageTag = 'en-GB',
  url,
  prepare,
}: LaunchOptions = {}) {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.mocked(useLocales).mockReturnValue([{ languageTag }]);
  installSystemEvents();
  await AsyncStorage.clear();
  await hydrateSettings();
  await saveSettings({ hasAcceptedTerms: true, ...settings });

  const device = await createFakeDevice(apiData);
  await prepare?.(device);
  await renderApp(device, url);
  return device;
}

export const PLAYER_URL = `clipband://video/${VIDEO_ID}`;

export function launchPlayer(options: LaunchOptions = {}) {
  return launchApp({ url: PLAYER_URL, ...options });
}

/** Starts the app again on the same database and AsyncStorage. */
export async function restartApp(device: FakeDevice, url?: string) {
  await screen.unmount();
  await renderApp(device, url);
}
