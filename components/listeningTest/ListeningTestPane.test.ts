import { screen } from '@testing-library/react-native';

import { listAllDrillResults } from '@/lib/database/drillResults';
import { advanceTime, pressButton } from '@/test/support/actions';
import {
  finishWithAnswers,
  launchListeningTest,
  openListeningTest,
  playPassageFor,
  TALK_ANSWERS,
  typeAnswers,
} from '@/test/support/listeningTest';

test('gives marks out of ten after the passage', async () => {
  await launchListeningTest();
  await playPassageFor(62_000);
  await typeAnswers(TALK_ANSWERS.with(3, 'ticket'));

  await pressButton('Finish');

  expect(screen.getByRole('heading', { name: '9 out of 10' })).toBeOnTheScreen();
});

test('asks before finishing with empty gaps', async () => {
  await launchListeningTest();
  await typeAnswers(['library']);

  await pressButton('Finish early');

  expect(screen.getByRole('heading', { name: 'Finish with 9 empty gaps?' })).toBeOnTheScreen();
});

test.each([
  ['libraries', 'Listen for the final -s'],
  ['libary', 'Check your spelling'],
  ['the library', 'Over the word limit'],
])('explains the mark lost for "%s" with "%s"', async (answer, expectedReason) => {
  await launchListeningTest();

  await finishWithAnswers([answer]);

  expect(screen.getByText('Answer: library')).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test("replays a question's line", async () => {
  const device = await launchListeningTest();
  await finishWithAnswers(['library']);

  await pressButton('Replay question 3');
  await advanceTime(8000);

  expect(device.getPlayer().getCurrentTime()).toBeCloseTo(19.25, 1);
});

test('saves one Listen result per question', async () => {
  const { database } = await launchListeningTest();

  await finishWithAnswers(['libraries']);

  const results = await listAllDrillResults(database);
  expect(results).toHaveLength(10);
  expect(results[0]).toMatchObject({
    type: 'listen',
    total: 1,
    errorTypes: ['plural'],
    missedAnswers: ['library'],
  });
});

test('saves the marks on a second try after a failed write', async () => {
  const { database, connection } = await launchListeningTest();
  connection.isDiskFull = true;
  await finishWithAnswers(['library']);
  connection.isDiskFull = false;

  await pressButton('Save again');

  expect(await listAllDrillResults(database)).toHaveLength(10);
});

test('starts an empty test after a finished one', async () => {
  await launchListeningTest();
  await finishWithAnswers(['library']);
  await pressButton('Done');

  await openListeningTest();

  expect(screen.getByLabelText('Answer 1 of 10')).toHaveDisplayValue('');
});
