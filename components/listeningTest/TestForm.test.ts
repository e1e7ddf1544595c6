import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '@/test/support/actions';
import { launchPlayer, PLAYER_URL, restartApp } from '@/test/support/launchApp';
import {
  launchListeningTest,
  openListeningTest,
  playPassageFor,
  typeAnswers,
} from '@/test/support/listeningTest';
import { setAppState } from '@/test/support/systemEvents';

const INTERRUPTIONS = {
  'a pause': (device) => act(() => device.getPlayer().simulateTap()),
  'the background': async () => {
    await setAppState('background');
    await setAppState('active');
  },
  'a lost connection': async ({ networkMonitor }) => {
    await act(() => networkMonitor.setOnline(false));
    await act(() => networkMonitor.setOnline(true));
  },
};

test('the row is disabled, with the reason, for a video with little speech', async () => {
  await launchPlayer();

  await pressControl('tab', 'Practise');

  expect(screen.getByRole('button', { name: /too little speech/ })).toBeDisabled();
});

test('states the word limit', async () => {
  await launchListeningTest();

  expect(screen.getByText('Write ONE WORD AND/OR A NUMBER')).toBeOnTheScreen();
});

test('shows no ad', async () => {
  await launchListeningTest();

  expect(screen.queryByText('Sponsor banner')).toBeNull();
});

test('counts the reading time down', async () => {
  await launchListeningTest();

  await advanceTime(15_000);

  expect(screen.getByText('Reading time 0:45')).toBeOnTheScreen();
});

test('pauses a playing video for the reading time', async () => {
  const device = await launchListeningTest();
  await pressButton('Close');
  await pressButton('Play');
  await advanceTime(1000);

  await openListeningTest();
  await advanceTime(100);

  expect(device.getPlayer().state).toBe('paused');
});

test('starts the passage when the reading time ends', async () => {
  const device = await launchListeningTest();

  await advanceTime(60_000);
  await advanceTime(1000);

  expect(device.getPlayer().state).toBe('playing');
});

test('plays the whole passage at normal speed, whatever the playback settings', async () => {
  const device = await launchListeningTest({
    settings: { playbackRate: 0.5, pausesAfterLine: true },
  });

  await playPassageFor(63_000);

  expect(device.getPlayer().getCurrentTime()).toBeCloseTo(61.25, 1);
  expect(screen.getByText('Check your answers')).toBeOnTheScreen();
});

test("restores the learner's speed afterwards", async () => {
  const device = await launchListeningTest({ settings: { playbackRate: 0.5 } });
  await playPassageFor(1000);

  await pressButton('Close');

  expect(device.getPlayer().getPlaybackRate()).toBe(0.5);
});

describe.each(Object.entries(INTERRUPTIONS))('after %s', (_, interruptPlayback) => {
  async function launchInterruptedTest() {
    const device = await launchListeningTest();
    await playPassageFor(16_000);
    await typeAnswers(['library']);
    await interruptPlayback(device);
    await advanceTime(1000);
    return device;
  }

  test('the typed answer is kept', async () => {
    await launchInterruptedTest();

    expect(screen.getByLabelText('Answer 1 of 10')).toHaveDisplayValue('library');
  });

  test('Resume plays on from the start of the interrupted line', async () => {
    const device = await launchInterruptedTest();

    await pressButton('Resume');
    await advanceTime(1200);

    expect(device.getPlayer().getCurrentTime()).toBeCloseTo(14, 0);
  });

  test("the passage ends when it is resumed with the video's own button", async () => {
    const device = await launchInterruptedTest();

    await act(() => device.getPlayer().simulateTap());
    await advanceTime(50_000);

    expect(screen.getByText('Check your answers')).toBeOnTheScreen();
  });
});

test('offers to continue a test that was closed', async () => {
  await launchListeningTest();
  await typeAnswers(['library', '£15']);

  await pressButton('Close');
  await pressControl('tab', 'Practise');

  expect(screen.getByText('Continue: 2 of 10 answered')).toBeOnTheScreen();
});

test('keeps typed answers after a restart', async () => {
  const device = await launchListeningTest();
  await typeAnswers(['library']);

  await restartApp(device, PLAYER_URL);
  await openListeningTest();

  expect(screen.getByLabelText('Answer 1 of 10')).toHaveDisplayValue('library');
});
