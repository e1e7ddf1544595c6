import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton, pressControl } from '@/test/support/actions';
import { checkBlanks, holdAndReleaseMicrophone, launchDrill } from '@/test/support/drills';
import { buildLines, LINE_TEXTS } from '@/test/support/factories';
import { launchPlayer, PLAYER_URL } from '@/test/support/launchApp';
import { pressAndroidBack } from '@/test/support/systemEvents';

const ONE_LINE_OPTIONS = { apiData: { lines: buildLines([LINE_TEXTS[0]]), words: [] } };

test.each(['Listen', 'Speak', 'Record'])(
  '%s plays its line and pauses at its padded end',
  async (name) => {
    const device = await launchDrill(name, { url: `${PLAYER_URL}?t=5` });

    await advanceTime(6000);

    expect(device.getPlayer().getCurrentTime()).toBeCloseTo(7.15, 1);
  },
);

test('plays the line once even if repeat was on', async () => {
  const device = await launchPlayer();
  await pressControl('switch', 'Repeat line');

  await pressButton('Listen');
  await advanceTime(5000);

  expect(device.getPlayer().state).toBe('paused');
});

test('plays at the speed chosen in the drill', async () => {
  const device = await launchDrill('Listen');

  await pressButton('Speed: 1×');
  await pressControl('radio', '0.5×');

  expect(device.getPlayer().getPlaybackRate()).toBe(0.5);
});

test('never reloads the player between drills and subtitles', async () => {
  const device = await launchDrill('Listen');

  await pressControl('tab', 'Speak');
  await pressButton('Next line');
  await pressControl('tab', 'Record');
  await pressButton('Close');

  expect(device.playerPages).toHaveLength(1);
});

test('shows no ad', async () => {
  await launchPlayer();
  const banner = screen.getByText('Sponsor banner');

  await pressButton('Listen');

  expect(banner).not.toBeOnTheScreen();
});

test('says why Replay is off while offline', async () => {
  const { networkMonitor } = await launchPlayer();
  await act(() => networkMonitor.setOnline(false));

  await pressButton('Speak');

  expect(screen.getByRole('button', { name: 'Replay' })).toBeDisabled();
  expect(screen.getByText("You're offline, so the line can't be played.")).toBeOnTheScreen();
});

test('ends on a summary of the marks and the mistakes', async () => {
  await launchDrill('Listen', ONE_LINE_OPTIONS);
  await checkBlanks(['lived', 'year']);

  await pressButton('Next line');

  expect(screen.getByLabelText('Listening: 1 / 2')).toBeOnTheScreen();
  expect(screen.getByText('Listen for the final -s')).toBeOnTheScreen();
});

test('the summary counts only the last attempt at a line', async () => {
  const { recognizer } = await launchDrill('Speak', ONE_LINE_OPTIONS);
  await holdAndReleaseMicrophone();
  recognizer.text = LINE_TEXTS[0];
  await holdAndReleaseMicrophone();

  await pressButton('Next line');

  expect(screen.getByLabelText('Speaking: 6 / 6')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back leaves the drill before it leaves the video', async () => {
    await launchDrill('Listen');

    await pressAndroidBack();

    expect(screen.getByRole('tab', { name: 'Subtitles' })).toBeOnTheScreen();
  });
}
