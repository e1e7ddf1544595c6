import { act, screen } from '@testing-library/react-native';

import { listRecordings } from '@/lib/database/recordings';
import { advanceTime, pressButton } from '@/test/support/actions';
import { launchDrill, recordLine } from '@/test/support/drills';
import { LINE_TEXTS } from '@/test/support/factories';
import { setAppState } from '@/test/support/systemEvents';

async function launchWithRecording() {
  const device = await launchDrill('Record');
  await recordLine();
  return device;
}

async function launchWhileRecording(durationMs) {
  const device = await launchDrill('Record');
  await pressButton('Start recording');
  await advanceTime(durationMs);
  return device;
}

function getOwnRecording() {
  return screen.getByRole('button', { name: 'My recording' });
}

describe('recording', () => {
  test('shows a timer and a level meter', async () => {
    await launchWhileRecording(3000);

    expect(screen.getByText('0:03 / 0:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
  });

  test('stops by itself after 30 seconds', async () => {
    await launchWhileRecording(35_000);

    expect(getOwnRecording()).toHaveTextContent(/30\.0 s/);
  });

  test('stops in the background and keeps the audio', async () => {
    await launchWhileRecording(4000);

    await setAppState('background');
    await advanceTime(5000);
    await setAppState('active');

    expect(getOwnRecording()).toHaveTextContent(/4\.0 s/);
  });

  test('works offline, where the original line is off', async () => {
    const { networkMonitor } = await launchDrill('Record');
    await act(() => networkMonitor.setOnline(false));

    await recordLine();

    expect(getOwnRecording()).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Original line' })).toBeDisabled();
  });

  test.each([
    ['denied', 'Open settings'],
    ['diskFull', "Your phone's storage is full"],
    ['failed', "Couldn't record"],
  ])('explains the outcome %s and keeps the previous recording', async (outcome, expectedText) => {
    const { recorder } = await launchWithRecording();
    recorder.outcome = outcome;

    await pressButton('Record again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getOwnRecording()).toHaveTextContent(/2\.0 s/);
  });
});

describe('playback', () => {
  test('"Play both" plays the recording once the original line has ended', async () => {
    const { recordingFiles } = await launchWithRecording();

    await pressButton('Play both');
    await advanceTime(3000);
    expect(recordingFiles.playedUris).toHaveLength(0);
    await advanceTime(1000);

    expect(recordingFiles.playedUris).toHaveLength(1);
  });

  test('"My recording" pauses the original line', async () => {
    const device = await launchWithRecording();
    await pressButton('Original line');

    await pressButton('My recording');

    expect(device.getPlayer().state).toBe('paused');
  });
});

describe('files', () => {
  test('Save keeps the recording and its file after the drill closes', async () => {
    const { database, recordingFiles } = await launchWithRecording();

    await pressButton('Save');
    await pressButton('Close');

    const [fileUri] = await recordingFiles.listFiles();
    expect(await listRecordings(database)).toMatchObject([{ fileUri, lineText: LINE_TEXTS[0] }]);
  });

  test('a failed Save can be repeated', async () => {
    const { database, connection } = await launchWithRecording();
    connection.isDiskFull = true;
    await pressButton('Save');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    connection.isDiskFull = false;
    await pressButton('Save');

    expect(await listRecordings(database)).toHaveLength(1);
  });

  test('Delete removes the file', async () => {
    const { recordingFiles } = await launchWithRecording();
    await pressButton('Save');

    await pressButton('Delete recording');
    await pressButton('Delete');

    expect(await recordingFiles.listFiles()).toEqual([]);
  });

  test('recording again replaces the unsaved file', async () => {
    const { recordingFiles } = await launchWithRecording();

    await recordLine();

    expect(await recordingFiles.listFiles()).toHaveLength(1);
  });

  test.each([
    ['after recording', launchWithRecording],
    ['while recording', () => launchWhileRecording(1000)],
  ])('closing %s leaves no unsaved file', async (_, launch) => {
    const { recordingFiles } = await launch();

    await pressButton('Close');

    expect(await recordingFiles.listFiles()).toEqual([]);
  });
});
