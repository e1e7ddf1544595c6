import { screen } from '@testing-library/react-native';

import { insertMyWords } from '@/lib/database/myWords';
import { advanceTime, pressButton, pressElement } from '@/test/support/actions';
import { buildVideo } from '@/test/support/factories';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { setAppState } from '@/test/support/systemEvents';
import { buildMyWord } from '@/test/support/wordFactories';

const SHORT_VIDEO = buildVideo({ durationSec: 14 });
const ADVANCED_VIDEO = buildVideo({
  id: 'advanced001',
  title: 'Advanced',
  bandMin: 8,
  bandMax: 9,
  publishedAt: '2027-01-01T00:00:00.000Z',
});

async function openPlan(options) {
  const device = await launchApp({
    apiData: { videos: [SHORT_VIDEO, ADVANCED_VIDEO] },
    ...options,
  });
  await pressButton(/today's practice$/);
  return device;
}

async function watchPlannedVideo() {
  await pressButton(/^Watch for/);
  await advanceTime(100);
  await advanceTime(14_500);
  await pressButton('Back');
}

test('picks a video at the target band', async () => {
  await openPlan({ settings: { targetBand: 8 } });

  expect(screen.getByText('Advanced')).toBeOnTheScreen();
});

test('the review item ticks itself after the due word is answered', async () => {
  await openPlan({ prepare: ({ database }) => insertMyWords(database, [buildMyWord()]) });

  await pressButton(/^Review 1 word/);
  await pressElement(screen.getByText('harbour'));
  await advanceTime(500);
  await pressButton('Know');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Review 1 word, Done' })).toBeOnTheScreen();
});

test('a finished video stays ticked after a restart', async () => {
  const device = await openPlan();
  await watchPlannedVideo();

  await restartApp(device);

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

test('the next day has a new plan with the next video', async () => {
  await openPlan();
  await watchPlannedVideo();

  jest.setSystemTime(new Date(2027, 0, 9, 8));
  await setAppState('active');

  expect(screen.getByText('Advanced')).toBeOnTheScreen();
});

test('replaces a video that turns out to be unavailable', async () => {
  const device = await openPlan();
  device.playerBehaviour.errorCode = 100;

  await pressButton(/^Watch for/);
  await advanceTime(100);
  await pressButton('Back');

  expect(screen.getByText('Advanced')).toBeOnTheScreen();
});

test('the drill item opens the Listen drill', async () => {
  await openPlan();

  await pressButton(/^Practise \d+ lines/);

  expect(screen.getByRole('tab', { name: 'Listen' })).toBeSelected();
});
