import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/actions';
import { launchApp, restartApp } from '@/test/support/launchApp';

test('check 12: after the purchase, banners vanish at once and stay gone after a restart', async () => {
  const device = await launchApp();
  expect(screen.getByText('Sponsor banner')).toBeOnTheScreen();

  await openTab('Me');
  await pressButton(/^Settings/);
  await pressButton('Remove ads');
  expect(screen.queryByText('Sponsor banner', { includeHiddenElements: true })).toBeNull();

  device.billing.outcome = 'failed';
  await restartApp(device);
  expect(screen.queryByText('Sponsor banner')).not.toBeOnTheScreen();
});
