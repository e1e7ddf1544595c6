import { act, screen } from '@testing-library/react-native';

import { saveDrillResults } from '@/lib/database/drillResults';
import { advanceTime, openTab, pressButton, pressControl } from '@/test/support/actions';
import { buildDrillResult } from '@/test/support/drillFactories';
import { checkBlanks, launchDrill } from '@/test/support/drills';
import { buildLines, buildVideo, LINE_TEXTS, VIDEO_ID } from '@/test/support/factories';
import { launchApp, launchPlayer } from '@/test/support/launchApp';

const OTHER_VIDEO_ID = 'hometown002';
const VIDEO_IDS = [VIDEO_ID, OTHER_VIDEO_ID];
const YESTERDAY = new Date(2027, 0, 7, 12).toISOString();
/** The set blanks `years` and `residents` in the first video, and `years` in the other. */
const TWO_VIDEO_OPTIONS = {
  apiData: {
    videos: VIDEO_IDS.map((id) => buildVideo({ id })),
    lines: [...buildLines(LINE_TEXTS.slice(0, 3)), ...buildLines([LINE_TEXTS[0]], OTHER_VIDEO_ID)],
  },
  prepare: ({ database }) =>
    saveDrillResults(
      database,
      VIDEO_IDS.map((videoId) => buildDrillResult({ id: videoId, videoId, at: YESTERDAY })),
    ),
};

async function openMistakes() {
  await openTab('Me');
  await pressButton('Practise my mistakes');
}

async function answerLines(answers) {
  for (const answer of answers) {
    await checkBlanks([answer]);
    await pressButton('Next line');
  }
}

test('plays the missed line and pauses at its end', async () => {
  const device = await launchApp(TWO_VIDEO_OPTIONS);

  await openMistakes();
  await advanceTime(5000);

  expect(screen.getByText('Missed before')).toBeOnTheScreen();
  expect(device.getPlayer().getCurrentTime()).toBeCloseTo(4.15, 1);
});

test('ends on a summary of the lines of every video', async () => {
  await launchApp(TWO_VIDEO_OPTIONS);
  await openMistakes();

  await answerLines(['years', 'resident', 'years']);

  expect(screen.getByLabelText('Listening: 2 / 3')).toBeOnTheScreen();
});

test('loads the player once per video', async () => {
  const device = await launchApp(TWO_VIDEO_OPTIONS);
  await openMistakes();

  await answerLines(['years', 'residents', 'years']);

  expect(device.playerPages).toHaveLength(2);
});

test('the next set leaves out the lines that were answered right', async () => {
  await launchApp(TWO_VIDEO_OPTIONS);
  await openMistakes();
  await answerLines(['years', 'residents']);
  await pressButton('Skip line');

  await pressButton('Next set');

  expect(screen.getByText('Line 1 of 1')).toBeOnTheScreen();
});

test('moves on to the next video when the player refuses one', async () => {
  const device = await launchApp(TWO_VIDEO_OPTIONS);
  Object.assign(device.playerBehaviour, { errorCode: 150, readyDelayMs: 500 });
  await openMistakes();
  await advanceTime(100);
  device.playerBehaviour.errorCode = null;

  await advanceTime(1000);

  expect(screen.getByText('Line 3 of 3')).toBeOnTheScreen();
});

test('says that there is nothing to practise before the first mistake', async () => {
  await launchApp();

  await openMistakes();

  expect(screen.getByRole('heading', { name: 'Nothing to practise right now' })).toBeOnTheScreen();
});

test('says that there is no connection while offline', async () => {
  const { networkMonitor } = await launchApp(TWO_VIDEO_OPTIONS);
  await act(() => networkMonitor.setOnline(false));

  await openMistakes();

  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('Retry loads the set after a server error', async () => {
  const { server } = await launchApp(TWO_VIDEO_OPTIONS);
  server.getFault = () => 'internalError';
  await openMistakes();
  server.getFault = () => null;

  await pressButton('Retry');

  expect(screen.getByText('Line 1 of 3')).toBeOnTheScreen();
});

test('the Player practises only its own video, without a reload', async () => {
  const device = await launchPlayer(TWO_VIDEO_OPTIONS);
  await pressControl('tab', 'Practise');

  await pressButton(/^Practise my mistakes/);

  expect(screen.getByText('Line 1 of 2')).toBeOnTheScreen();
  expect(device.playerPages).toHaveLength(1);
});

test('a word missed in Listen is the blank on the next day', async () => {
  await launchDrill('Listen');
  await checkBlanks(['', 'years']);
  await pressButton('Close');
  jest.setSystemTime(new Date(2027, 0, 9, 8));
  await pressControl('tab', 'Practise');

  await pressButton(/^Practise my mistakes/);
  await checkBlanks(['lived']);

  expect(screen.getByLabelText('Correct: lived')).toBeOnTheScreen();
});
