import { act, screen } from '@testing-library/react-native';

import { longPressWord, pressButton } from '@/test/support/actions';
import { launchPlayer, PLAYER_URL, restartApp } from '@/test/support/launchApp';

test('check 6: a translation shows online, and again offline from the cache', async () => {
  const device = await launchPlayer({ settings: { targetLang: 'es' } });
  await pressButton('Translate');
  expect(screen.getByText('[es] I have lived here for years')).toBeOnTheScreen();

  await act(() => device.networkMonitor.setOnline(false));
  await restartApp(device, PLAYER_URL);
  await pressButton('Translate');

  expect(screen.getByText('[es] I have lived here for years')).toBeOnTheScreen();
});

test('check 7: adding a saved word says "Already saved" and leaves the count unchanged', async () => {
  const device = await launchPlayer();
  await longPressWord('transformed');
  await pressButton('Add to my words');

  await longPressWord('transformed');
  await pressButton('Add to my words');

  expect(screen.getByText('Already saved')).toBeOnTheScreen();
  expect(await device.database.selectAll('SELECT word FROM myWords')).toEqual([
    { word: 'transform' },
  ]);
});
