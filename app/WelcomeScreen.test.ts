import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, typeText } from '@/test/support/actions';
import { launchApp, launchPlayer, restartApp } from '@/test/support/launchApp';

const settings = { hasAcceptedTerms: false };

test('one tap accepts the terms for good', async () => {
  const device = await launchApp({ settings });

  await pressButton('Agree and start');
  await restartApp(device);

  expect(screen.getByRole('heading', { name: 'New today' })).toBeOnTheScreen();
});

test("links to the video host's terms before acceptance", async () => {
  await launchApp({ settings });

  await pressControl('link', "YouTube's terms and our privacy notice");

  expect(screen.getByRole('link', { name: 'YouTube Terms of Service' })).toBeOnTheScreen();
});

test('opens a video link only after acceptance', async () => {
  const device = await launchPlayer({ settings });
  expect(device.playerPages).toHaveLength(0);

  await pressButton('Agree and start');
  await advanceTime(100);

  expect(device.playerPages).toHaveLength(1);
});

test('an exam date starts the countdown on Home', async () => {
  await launchApp({ settings });

  await pressButton(/^Exam date/);
  await typeText('Date and time', '2027-02-18T00:00');
  await pressButton('Agree and start');

  expect(screen.getByText(/41 days to your exam/)).toBeOnTheScreen();
});
