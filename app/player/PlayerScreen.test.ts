import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, pressElement } from '@/test/support/actions';
import { buildLines, buildVideo, LINE_TEXTS } from '@/test/support/factories';
import { launchPlayer, PLAYER_URL, restartApp } from '@/test/support/launchApp';
import { setAppState } from '@/test/support/systemEvents';

function getHighlightedText() {
  return screen.queryByRole('button', { selected: true })?.props.accessibilityLabel;
}

function launchWithBehaviour(behaviour) {
  return launchPlayer({
    prepare: ({ playerBehaviour }) => Object.assign(playerBehaviour, behaviour),
  });
}

describe('controls', () => {
  test('highlights no line before the first one starts', async () => {
    await launchPlayer();

    expect(getHighlightedText()).toBeUndefined();
  });

  test('a tap on a word seeks to its line', async () => {
    const device = await launchPlayer();

    await pressElement(screen.getByText('cycle'));
    await advanceTime(200);

    expect(device.getPlayer().getCurrentTime()).toBeCloseTo(7, 1);
  });

  test.each([
    ['Next line', LINE_TEXTS[2]],
    ['Previous line', LINE_TEXTS[0]],
  ])('%s moves the highlight by one line', async (buttonName, expectedText) => {
    await launchPlayer({ url: `${PLAYER_URL}?t=5` });

    await pressButton(buttonName);

    expect(getHighlightedText()).toBe(expectedText);
  });

  test('applies the chosen speed', async () => {
    const device = await launchPlayer();

    await pressButton('Speed: 1×');
    await pressControl('radio', '0.75×');

    expect(device.getPlayer().getPlaybackRate()).toBe(0.75);
  });

  test('with subtitles hidden, shows a line only on request', async () => {
    await launchPlayer({ settings: { hidesSubtitles: true } });
    expect(screen.queryByText(/lived/)).not.toBeOnTheScreen();

    await pressButton('Reveal this line');

    expect(screen.getByText(LINE_TEXTS[0])).toBeOnTheScreen();
  });

  test('offers to return to the current line after the learner scrolls', async () => {
    await launchPlayer();

    await fireEvent(screen.getByTestId('subtitle-list'), 'scrollBeginDrag');

    expect(screen.getByRole('button', { name: 'Back to current line' })).toBeOnTheScreen();
  });

  test('pauses when the app goes to the background', async () => {
    const device = await launchPlayer();
    await pressButton('Play');

    await setAppState('background');

    expect(device.getPlayer().state).toBe('paused');
  });

  test('resumes at the interrupted line after a restart', async () => {
    const device = await launchPlayer();
    await pressButton('Play');
    await advanceTime(8000);

    await restartApp(device, PLAYER_URL);

    expect(device.getPlayer().getCurrentTime()).toBe(7);
  });

  test('replaces cached subtitles with corrected ones', async () => {
    const device = await launchPlayer();
    device.server.data.lines = buildLines(['A corrected line']);

    await restartApp(device, PLAYER_URL);

    expect(screen.getByRole('button', { name: 'A corrected line' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function reopenOffline() {
    const device = await launchPlayer();
    await act(() => device.networkMonitor.setOnline(false));
    await restartApp(device, PLAYER_URL);
    return device;
  }

  test('shows "No connection" without loading the embed', async () => {
    const device = await reopenOffline();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(device.playerPages).toHaveLength(1);
  });

  test('keeps the subtitles of an opened video readable', async () => {
    await reopenOffline();

    expect(screen.getByRole('button', { name: LINE_TEXTS[1] })).toBeOnTheScreen();
  });

  test('Retry tries the embed even when the phone reports no network', async () => {
    await reopenOffline();

    await pressButton('Retry');

    expect(screen.getByTestId('player-view')).toBeOnTheScreen();
  });

  test('loads the embed when the connection returns', async () => {
    const device = await reopenOffline();

    await act(() => device.networkMonitor.setOnline(true));
    await advanceTime();

    expect(screen.getByTestId('player-view')).toBeOnTheScreen();
  });
});

describe('player failures', () => {
  test('says that a removed video is no longer available', async () => {
    await launchWithBehaviour({ errorCode: 100 });

    expect(screen.getByText('This video is no longer available')).toBeOnTheScreen();
  });

  test.each([
    [150, 0],
    [5, 2],
  ])(
    'after error %i and a sync, Home has %i cards of the video',
    async (errorCode, expectedCount) => {
      const device = await launchWithBehaviour({ errorCode });

      await restartApp(device);

      expect(screen.queryAllByText('Your hometown')).toHaveLength(expectedCount);
    },
  );

  test('asks for a tap on the video when autoplay is blocked', async () => {
    await launchWithBehaviour({ isAutoplayBlocked: true });

    await pressButton('Play');
    await advanceTime(100);

    expect(screen.getByText('Tap the video to start it.')).toBeOnTheScreen();
  });

  test('reloads at the same position when the WebView process is killed', async () => {
    const device = await launchPlayer();
    await pressButton('Play');
    await advanceTime(8500);

    await fireEvent(screen.getByTestId('player-view'), 'event', { type: 'processTerminated' });
    await advanceTime(100);

    expect(device.playerPages[1].player.getCurrentTime()).toBe(8);
  });
});

describe('text with special characters', () => {
  const text = `"It's" </script> 100% 🙂 مرحبا`;

  test('is shown unchanged as a title', async () => {
    await launchPlayer({ apiData: { videos: [buildVideo({ title: text })] } });

    expect(screen.getByRole('heading', { name: text })).toBeOnTheScreen();
  });

  test('is shown unchanged as a subtitle', async () => {
    await launchPlayer({ apiData: { lines: buildLines([text]) } });

    expect(screen.getByRole('button', { name: text })).toHaveTextContent(
      /^"It's" ?<\/script> ?100% ?🙂 ?مرحبا$/,
    );
  });
});
