import { screen, within } from '@testing-library/react-native';

import { listAllMyWords } from '@/lib/database/myWords';
import { listPracticeDays } from '@/lib/database/practiceDays';
import { pressButton } from '@/test/support/actions';
import {
  launchGame,
  pressButtons,
  pressDuringWrite,
  waitForSummary,
} from '@/test/support/vocabulary';
import { buildMyWords, FIVE_MEANINGS } from '@/test/support/wordFactories';

function readQuestion() {
  const word = Object.keys(FIVE_MEANINGS).find((name) => screen.queryByRole('heading', { name }));
  const options = within(screen.getByLabelText('Options'))
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
  const correctOption = FIVE_MEANINGS[word];
  return {
    options,
    correctOption,
    wrongOption: options.find((option) => option !== correctOption),
  };
}

async function answerAllCorrectly() {
  for (let index = 0; index < 10; index += 1) {
    await pressButtons(readQuestion().correctOption, /^(Next|See results)$/);
  }
  await waitForSummary();
}

test('offers four options', async () => {
  await launchGame('Quiz', buildMyWords());

  expect(readQuestion().options).toHaveLength(4);
});

test('shows the score after ten questions', async () => {
  await launchGame('Quiz', buildMyWords());

  await answerAllCorrectly();

  expect(screen.getByLabelText('Score: 10 / 10')).toBeOnTheScreen();
});

test("applies a repeated word's second answer to the result of its first", async () => {
  const { database } = await launchGame('Quiz', buildMyWords());

  await answerAllCorrectly();

  expect(await listAllMyWords(database)).toMatchObject(
    Array(5).fill({ box: 'reviewing', correctStreak: 1 }),
  );
});

test('marks both the wrong choice and the correct option', async () => {
  await launchGame('Quiz', buildMyWords());
  const { correctOption, wrongOption } = readQuestion();

  await pressButton(wrongOption);

  expect(screen.getByRole('button', { name: `${wrongOption}, incorrect` })).toBeDisabled();
  expect(screen.getByRole('button', { name: `${correctOption}, correct` })).toBeDisabled();
});

test('counts only the first of two quick choices', async () => {
  const device = await launchGame('Quiz', buildMyWords());
  const { correctOption, wrongOption } = readQuestion();

  await pressDuringWrite(device, wrongOption, correctOption);

  expect(await listPracticeDays(device.database)).toMatchObject([{ wordCount: 1 }]);
  expect((await listAllMyWords(device.database)).map(({ box }) => box)).not.toContain('reviewing');
});
