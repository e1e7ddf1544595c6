import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@/test/support/actions';
import { setAppState } from '@/test/support/systemEvents';
import { launchGame, pressButtons, waitForSummary } from '@/test/support/vocabulary';
import { buildMyWords, FIVE_MEANINGS } from '@/test/support/wordFactories';

async function finishMatchMissingRent() {
  await launchGame('Match', buildMyWords());
  await pressButtons('rent', 'mercado', ...Object.entries(FIVE_MEANINGS).flat());
  await waitForSummary();
}

test('shows the score and the missed words after a round', async () => {
  await finishMatchMissingRent();

  expect(screen.getByLabelText('Score: 4 / 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Hear/ })).toHaveAccessibleName('Hear rent');
});

test('practises only the missed words, as flashcards', async () => {
  await finishMatchMissingRent();

  await pressButton('Practise these');

  expect(screen.getByRole('heading', { name: 'rent' })).toBeOnTheScreen();
  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
});

test('starts a new round on Play again', async () => {
  await finishMatchMissingRent();

  await pressButton('Play again');

  expect(screen.getByRole('button', { name: 'harbour' })).toBeEnabled();
});

test('keeps the answers of a round that is closed early', async () => {
  await launchGame('Flashcards', buildMyWords());

  await pressButtons('Tap to flip', 'Know', 'Close');

  expect(screen.getByRole('button', { name: 'Flashcards, 4 due today' })).toBeOnTheScreen();
});

test('excludes time in the background from the time taken', async () => {
  await launchGame('Match', buildMyWords());
  await advanceTime(3000);

  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test.each(['Flashcards', 'Complete', 'Match', 'Quiz'])('shows no ad in %s', async (title) => {
  await launchGame(title, buildMyWords());

  expect(screen.getByRole('progressbar', { name: 'Round progress' })).toBeOnTheScreen();
  expect(screen.queryByText('Sponsor banner')).not.toBeOnTheScreen();
});
