import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { listAllDrillResults } from '@/lib/database/drillResults';
import { advanceTime, pressButton, pressControl, typeText } from '@/test/support/actions';
import { checkBlanks, launchDrill } from '@/test/support/drills';
import { LINE_TEXTS } from '@/test/support/factories';
import { launchPlayer, PLAYER_URL } from '@/test/support/launchApp';

function setKeyboardVisible(isVisible) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
}

afterEach(() => setKeyboardVisible(false));

test('"Practise this video" starts at the first line without showing its answers', async () => {
  await launchPlayer({ url: `${PLAYER_URL}?t=8` });
  await pressControl('tab', 'Practise');

  await pressButton(/^Practise this video/);

  expect(screen.getByRole('heading', { name: 'Line 1 of 4' })).toBeOnTheScreen();
  expect(screen.queryByText(/lived/)).not.toBeOnTheScreen();
});

test('Check reveals the full line', async () => {
  await launchDrill('Listen');

  await pressButton('Check');

  expect(screen.getByText(LINE_TEXTS[0])).toBeOnTheScreen();
});

test('explains why a mark was lost', async () => {
  await launchDrill('Listen');

  await checkBlanks(['lived', 'year']);

  expect(screen.getByLabelText('Incorrect: year. The answer is years')).toBeOnTheScreen();
  expect(screen.getByText('Listen for the final -s')).toBeOnTheScreen();
});

test('stores the line, the mistake types and the local date with the result', async () => {
  const { database } = await launchDrill('Listen');

  await checkBlanks(['live', 'year']);

  expect(await listAllDrillResults(database)).toMatchObject([
    {
      lineStartMs: 1000,
      lineText: LINE_TEXTS[0],
      errorTypes: ['verbEnding', 'plural'],
    },
  ]);
});

test('Return in the last blank checks the answers', async () => {
  await launchDrill('Listen');

  await fireEvent(screen.getByLabelText('Blank 2 of 2'), 'submitEditing');
  await advanceTime();

  expect(screen.getByText('0 / 2 correct')).toBeOnTheScreen();
});

test('a blank turns off the help of the keyboard', async () => {
  await launchDrill('Listen');

  expect(screen.getByLabelText('Blank 1 of 2').props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
    keyboardType: expect.stringMatching(/ascii-capable|visible-password/),
  });
});

test('dictation marks every word of the line', async () => {
  await launchDrill('Listen');
  await pressButton('Switch to dictation');

  await typeText('Type what you hear', 'i lived here for years');
  await pressButton('Check');

  expect(screen.getByText('5 / 6 correct')).toBeOnTheScreen();
});

test('shows the hint about captions only until the first Check', async () => {
  await launchDrill('Listen');
  expect(screen.getByText(/own captions/)).toBeOnTheScreen();

  await pressButton('Check');
  await pressButton('Next line');

  expect(screen.queryByText(/own captions/)).not.toBeOnTheScreen();
});

test('the header and the drill switch give up their space to the keyboard', async () => {
  setKeyboardVisible(true);

  await launchDrill('Listen');

  expect(screen.queryByRole('heading', { name: 'Line 1 of 4' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Speak' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check' })).toBeOnTheScreen();
});

test('reports a result that cannot be saved, and still shows the marks', async () => {
  const { connection } = await launchDrill('Listen');
  connection.isDiskFull = true;

  await checkBlanks(['lived', 'years']);

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('2 / 2 correct')).toBeOnTheScreen();
});
