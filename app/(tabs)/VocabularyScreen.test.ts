import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, typeText } from '@/test/support/actions';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { setAppState } from '@/test/support/systemEvents';
import { launchVocabulary, pressButtons } from '@/test/support/vocabulary';
import { buildMyWord, buildNumberedWords } from '@/test/support/wordFactories';

const WORDS = [
  buildMyWord(),
  buildMyWord({ word: 'thriving', meaning: 'próspero', box: 'mastered', dueDate: '2027-01-09' }),
];

function getListedWords() {
  return screen
    .queryAllByRole('button', { name: /, (Learning|Reviewing|Mastered)$/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function searchWords(query) {
  await pressButton('Search my words');
  await typeText('Search words and meanings', query);
}

async function scrollListTo(y) {
  await fireEvent.scroll(screen.getByLabelText('My words'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
  await advanceTime();
}

test('filters the list by the box whose count is pressed', async () => {
  await launchVocabulary(WORDS);

  await pressButton('Mastered: 1');

  expect(getListedWords()).toEqual(['thriving']);
});

test('removes the filter when its count is pressed again', async () => {
  await launchVocabulary(WORDS);

  await pressButtons('Mastered: 1', 'Mastered: 1');

  expect(getListedWords()).toEqual(['thriving', 'harbour']);
});

test('explains how a word reaches an empty box', async () => {
  await launchVocabulary(WORDS);

  await pressButton('Reviewing: 0');

  expect(screen.getByText(/^Get a word right in Flashcards/)).toBeOnTheScreen();
});

test('lists the words that match a search', async () => {
  await launchVocabulary(WORDS);

  await searchWords('PROSP');

  expect(getListedWords()).toEqual(['thriving']);
});

test('lists every word again when the search closes', async () => {
  await launchVocabulary(WORDS);
  await searchWords('unknown');

  await pressButton('Cancel search');

  expect(getListedWords()).toEqual(['thriving', 'harbour']);
});

test('updates the due count on a new day', async () => {
  await launchVocabulary(WORDS);
  expect(screen.getByText('1 due today')).toBeOnTheScreen();

  jest.setSystemTime(new Date(2027, 0, 9, 0, 1));
  await setAppState('active');

  expect(screen.getByText('2 due today')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await launchVocabulary(buildNumberedWords(60));

  await scrollListTo(4200);
  await scrollListTo(5200);

  expect(getListedWords()).toContain('word 0');
});

test('keeps 10,000 words after a restart', async () => {
  const device = await launchVocabulary(buildNumberedWords(10_000));

  await restartApp(device);
  await openTab('Vocabulary');

  expect(screen.getByRole('button', { name: 'Learning: 10,000' })).toBeOnTheScreen();
});

test('recovers from a failed read with Retry', async () => {
  const { connection } = await launchApp();
  const readSpy = jest.spyOn(connection, 'getAllAsync').mockRejectedValue(new Error('I/O error'));
  await openTab('Vocabulary');
  readSpy.mockRestore();

  await pressButton('Retry');

  expect(screen.getByText('No words yet')).toBeOnTheScreen();
});
