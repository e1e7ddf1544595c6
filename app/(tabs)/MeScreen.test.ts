import { screen } from '@testing-library/react-native';

import { saveDrillResults } from '@/lib/database/drillResults';
import { openTab, pressButton } from '@/test/support/actions';
import { buildDrillResult } from '@/test/support/backupFactory';
import { launchApp, launchPlayer } from '@/test/support/launchApp';

const YESTERDAY = new Date(2027, 0, 7, 12).toISOString();
const RESULTS = [
  buildDrillResult({
    id: 'a',
    correct: 0,
    total: 2,
    errorTypes: ['plural', 'spelling'],
    at: YESTERDAY,
  }),
  buildDrillResult({ id: 'b', correct: 1, total: 2, errorTypes: ['plural'] }),
  buildDrillResult({ id: 'c', type: 'speak', correct: 4, total: 5, errorTypes: [] }),
];

test.each([
  'Day streak: 2',
  'Listening: 25%',
  'Speaking: 80%',
  'Thursday: 1 line',
  'Friday: 2 lines',
  'Plurals: 2',
])('summarizes the results as "%s"', async (expectedLabel) => {
  await launchApp({ prepare: ({ database }) => saveDrillResults(database, RESULTS) });

  await openTab('Me');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('opening the app starts no streak', async () => {
  await launchApp();

  await openTab('Me');

  expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});

test('a drill attempt starts the streak on Home', async () => {
  await launchPlayer();
  await pressButton('Listen');
  await pressButton('Check');

  await pressButton('Close');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Streak: 1 day' })).toBeOnTheScreen();
});
