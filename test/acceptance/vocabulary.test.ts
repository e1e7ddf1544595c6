import { screen } from '@testing-library/react-native';

import { advanceTime, openTab } from '@/test/support/actions';
import { restartApp } from '@/test/support/launchApp';
import {
  launchGame,
  launchVocabulary,
  pressButtons,
  waitForSummary,
} from '@/test/support/vocabulary';
import { buildMyWord, buildMyWords, FIVE_MEANINGS } from '@/test/support/wordFactories';

test('check 1: on a fresh install, My words is empty and all four games are disabled with hints', async () => {
  await launchVocabulary();

  expect(screen.getByText('No words yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Flashcards, Save 1 word' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Complete, Save 1 word' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Match, Save 5 words' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Quiz, Save 5 words' })).toBeDisabled();
});

test('check 8: Know moves a reviewing word with a streak of 1 to mastered', async () => {
  const device = await launchGame('Flashcards', [
    buildMyWord({ box: 'reviewing', correctStreak: 1 }),
  ]);

  await pressButtons('Tap to flip', 'Know', 'Close');
  expect(screen.getByRole('button', { name: 'harbour, puerto, Mastered' })).toBeOnTheScreen();

  await restartApp(device);
  await openTab('Vocabulary');
  expect(screen.getByRole('button', { name: 'Mastered: 1' })).toBeOnTheScreen();
});

test('check 9: completing Match clears all pairs and shows the time taken', async () => {
  const tileNames = Object.entries(FIVE_MEANINGS).flat();
  await launchGame('Match', buildMyWords());
  await advanceTime(12_000);

  await pressButtons(...tileNames);
  expect(tileNames.filter((name) => screen.queryByRole('button', { name }))).toEqual([]);

  await waitForSummary();
  expect(screen.getByLabelText('Time: 0:12')).toBeOnTheScreen();
});
