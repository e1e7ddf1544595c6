import { screen } from '@testing-library/react-native';

import { findMyWord } from '@/lib/database/myWords';
import { advanceTime, pressButton } from '@/test/support/actions';
import {
  launchGame,
  pressButtons,
  pressDuringWrite,
  waitForSummary,
} from '@/test/support/vocabulary';
import { buildMyWord, HARBOUR_SOURCE } from '@/test/support/wordFactories';

function launchCard(overrides) {
  return launchGame('Flashcards', [buildMyWord(overrides)]);
}

test('hides the meaning and disables marking until the card is flipped', async () => {
  await launchCard();

  expect(screen.queryByText('puerto')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Know' })).toBeDisabled();
  expect(screen.getByRole('button', { name: "Don't know" })).toBeDisabled();
});

test('shows both meanings on the back', async () => {
  await launchCard({ meaningEn: 'a sheltered port' });

  await pressButton('Tap to flip');

  expect(screen.getByText('puerto')).toBeOnTheScreen();
  expect(screen.getByText('a sheltered port')).toBeOnTheScreen();
});

test("returns a word to learning on Don't know", async () => {
  const { database } = await launchCard({ box: 'mastered', correctStreak: 3 });

  await pressButtons('Tap to flip', "Don't know");

  expect(await findMyWord(database, 'harbour')).toMatchObject({
    box: 'learning',
    correctStreak: 0,
  });
});

test('counts a double tap once', async () => {
  const device = await launchCard({ box: 'reviewing' });
  await pressButton('Tap to flip');

  await pressDuringWrite(device, 'Know', 'Know');

  expect(await findMyWord(device.database, 'harbour')).toMatchObject({ correctStreak: 1 });
});

test('accepts the answer again after a failed write', async () => {
  const { connection } = await launchCard();
  connection.isDiskFull = true;
  await pressButtons('Tap to flip', 'Know');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();

  connection.isDiskFull = false;
  await pressButton('Know');
  await waitForSummary();

  expect(screen.getByLabelText('Score: 1 / 1')).toBeOnTheScreen();
});

test('speaks the word', async () => {
  const { speechSynthesizer } = await launchCard();

  await pressButton('Hear harbour');

  expect(speechSynthesizer.spokenTexts).toEqual(['harbour']);
});

test('opens the video at the source line', async () => {
  const device = await launchCard(HARBOUR_SOURCE);

  await pressButtons('Tap to flip', 'Play this line');
  await advanceTime(200);

  expect(device.getPlayer().getCurrentTime()).toBeCloseTo(4, 0);
});
