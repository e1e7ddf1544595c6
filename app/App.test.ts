import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '@/test/support/actions';
import { launchApp, launchPlayer, PLAYER_URL, restartApp } from '@/test/support/launchApp';

const SETTINGS_KEY = 'clipband.settings';

async function chooseLargeSubtitles() {
  await openTab('Me');
  await pressButton(/^Settings/);
  await pressControl('tab', 'Large');
}

test('applies a changed setting after a restart', async () => {
  const device = await launchApp();
  await chooseLargeSubtitles();

  await restartApp(device, PLAYER_URL);

  expect(screen.getByText('lived')).toHaveStyle({ fontSize: 21 });
});

test('reports a setting that cannot be written', async () => {
  await launchApp();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await chooseLargeSubtitles();

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});

test.each([
  ['are not JSON', '{"state":'],
  ['have an invalid value', '{"state":{"fontSize":7},"version":1}'],
  ['come from a newer app', '{"state":{},"version":2}'],
])('stops without overwriting stored settings that %s', async (_description, storedValue) => {
  await launchApp({ prepare: () => AsyncStorage.setItem(SETTINGS_KEY, storedValue) });

  expect(screen.getByText("Couldn't open your saved data")).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(SETTINGS_KEY)).toBe(storedValue);
});

test('archives unreadable settings when the learner resets them', async () => {
  await launchApp({ prepare: () => AsyncStorage.setItem(SETTINGS_KEY, '{"state":') });

  await pressButton('Reset unreadable settings');
  await pressButton('Reset');

  expect(screen.queryByText("Couldn't open your saved data")).not.toBeOnTheScreen();
  expect(await AsyncStorage.getItem('clipband.settings.unreadable')).toBe('{"state":');
});

test('Retry starts the app after the database failed to open', async () => {
  await launchApp({
    prepare: (device) =>
      jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('locked')),
  });

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'New today' })).toBeOnTheScreen();
});

test('keeps the other screens usable when one screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function ThrowingPlayerView() {
    throw new Error('render failed');
  }
  await launchPlayer({ prepare: (device) => (device.PlayerView = ThrowingPlayerView) });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'New today' })).toBeOnTheScreen();
});
