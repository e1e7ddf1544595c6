import { screen } from '@testing-library/react-native';

import { findMyWord } from '@/lib/database/myWords';
import { pressButton, pressElement } from '@/test/support/actions';
import { launchGame, pressButtons, waitForSummary } from '@/test/support/vocabulary';
import { buildMyWord } from '@/test/support/wordFactories';

function launchComplete() {
  return launchGame('Complete', [
    buildMyWord({ word: 'Level', meaning: 'nivel', box: 'reviewing' }),
  ]);
}

async function pressLetters(letters) {
  for (const letter of letters) {
    await pressElement(screen.getAllByRole('button', { name: `Letter ${letter}` }).at(-1));
  }
}

test('accepts equal letters from any tile', async () => {
  await launchComplete();

  await pressLetters('level');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('reveals the word after a wrong spelling', async () => {
  await launchComplete();

  await pressLetters('levle');

  expect(screen.getByText('The word is')).toBeOnTheScreen();
  expect(screen.getByText('Level')).toBeOnTheScreen();
});

test('returns the last letter to the tiles on Undo', async () => {
  await launchComplete();
  await pressLetters('lv');

  await pressButton('Undo');

  expect(screen.getByLabelText('Your answer, 1 of 5 letters: l')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Letter v' })).toBeOnTheScreen();
});

test('scores Show the word as a miss', async () => {
  await launchComplete();

  await pressButtons('Show the word', 'See results');
  await waitForSummary();

  expect(screen.getByLabelText('Score: 0 / 1')).toBeOnTheScreen();
});

test('leaves a misspelt word in its box', async () => {
  const { database } = await launchComplete();

  await pressLetters('levle');

  expect(await findMyWord(database, 'Level')).toMatchObject({ box: 'reviewing' });
});
