import { screen } from '@testing-library/react-native';

import { findMyWord, listAllMyWords } from '@/lib/database/myWords';
import { listPracticeDays } from '@/lib/database/practiceDays';
import { launchGame, pressButtons, pressDuringWrite } from '@/test/support/vocabulary';
import { buildMyWords, FIVE_MEANINGS } from '@/test/support/wordFactories';

test('moves a matched word to reviewing', async () => {
  const { database } = await launchGame('Match', buildMyWords());

  await pressButtons('harbour', 'puerto');

  expect(await findMyWord(database, 'harbour')).toMatchObject({ box: 'reviewing' });
});

test('moves the selection when another word is pressed', async () => {
  await launchGame('Match', buildMyWords());

  await pressButtons('harbour', 'rent');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('rent');
});

test.each([
  ['harbour', 'alquiler'],
  ['alquiler', 'harbour'],
])('counts the wrong pair %s, %s against the selected word only', async (first, second) => {
  const masteredWords = buildMyWords().map((word) => ({ ...word, box: 'mastered' }));
  const { database } = await launchGame('Match', masteredWords);

  await pressButtons(first, second);

  const storedWords = await listAllMyWords(database);
  expect(storedWords.filter(({ box }) => box === 'learning')).toMatchObject([{ word: 'harbour' }]);
});

test('counts wrong pairs against a word once a round', async () => {
  const { database } = await launchGame('Match', buildMyWords());

  await pressButtons('harbour', 'alquiler', /^harbour/, 'mercado');

  expect(await listPracticeDays(database)).toMatchObject([{ wordCount: 1 }]);
});

test('clears a missed word when it is matched later, without promoting it', async () => {
  const { database } = await launchGame('Match', buildMyWords());

  await pressButtons('harbour', 'alquiler', /^harbour/, 'puerto');

  expect(screen.queryByText('harbour')).not.toBeOnTheScreen();
  expect(await findMyWord(database, 'harbour')).toMatchObject({ box: 'learning' });
});

test('selects nothing after a double tap on a wrong meaning', async () => {
  await launchGame('Match', buildMyWords());

  await pressButtons('harbour', 'alquiler', 'alquiler, incorrect');

  expect(screen.queryByRole('button', { selected: true })).not.toBeOnTheScreen();
});

test('accepts either pairing of words that share a meaning', async () => {
  const { database } = await launchGame(
    'Match',
    buildMyWords({ ...FIVE_MEANINGS, market: 'Puerto' }),
  );

  await pressButtons('harbour', 'Puerto');

  expect(await findMyWord(database, 'harbour')).toMatchObject({ box: 'reviewing' });
});

test('accepts the next pair while an answer is being saved', async () => {
  const device = await launchGame('Match', buildMyWords());

  await pressDuringWrite(device, 'harbour', 'puerto', 'alquiler', 'rent');

  expect(await listPracticeDays(device.database)).toMatchObject([{ wordCount: 2 }]);
});

test('returns a pair to the board when its write fails', async () => {
  const { connection } = await launchGame('Match', buildMyWords());
  connection.isDiskFull = true;

  await pressButtons('harbour', 'puerto');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'harbour' })).toBeEnabled();
});
