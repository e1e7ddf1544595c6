import { screen } from '@testing-library/react-native';

import { listAllDrillResults } from '@/lib/database/drillResults';
import { pressButton } from '@/test/support/actions';
import { checkBlanks, holdAndReleaseMicrophone, launchDrill } from '@/test/support/drills';
import { lightPalette } from '@/theme';

test('check 3: correct blanks turn green, and a result is saved with correct = total', async () => {
  const { database } = await launchDrill('Listen');

  await checkBlanks(['lived', 'years']);

  const greenStyle = { backgroundColor: lightPalette.tones.green.background };
  expect(screen.getByLabelText('Correct: lived')).toHaveStyle(greenStyle);
  expect(screen.getByLabelText('Correct: years')).toHaveStyle(greenStyle);
  expect(await listAllDrillResults(database)).toMatchObject([
    { type: 'listen', correct: 2, total: 2 },
  ]);
});

test('check 4: four of six words in order score "4 / 6 words"', async () => {
  const { recognizer } = await launchDrill('Speak');
  recognizer.text = 'I have leave here for year';

  await holdAndReleaseMicrophone();

  expect(screen.getByText('4 / 6 words')).toBeOnTheScreen();
});

test('check 5: a denied microphone shows the explainer with "Open settings"', async () => {
  const { recognizer } = await launchDrill('Speak');
  recognizer.outcome = 'denied';

  await pressButton('Hold to speak');

  expect(screen.getByText('Clipband needs to hear you')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
