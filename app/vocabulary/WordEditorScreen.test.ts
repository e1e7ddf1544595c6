import { screen } from '@testing-library/react-native';

import { listAllMyWords } from '@/lib/database/myWords';
import { longPressWord, pressButton, typeText } from '@/test/support/actions';
import { launchPlayer } from '@/test/support/launchApp';
import { launchVocabulary, pressButtons } from '@/test/support/vocabulary';
import { buildMyWord, buildMyWords, HARBOUR_SOURCE } from '@/test/support/wordFactories';

async function addWord(word, meaning) {
  await pressButton('Add a word');
  await typeText('Word', word);
  await typeText('Meaning', meaning);
  await pressButton('Save word');
}

async function launchEditor(words = [buildMyWord()]) {
  const device = await launchVocabulary(words);
  await pressButton(/^harbour,/);
  return device;
}

async function saveField(label, text) {
  await typeText(label, text);
  await pressButton('Save word');
}

describe('a new word', () => {
  test('is listed in Learning, without surplus white space', async () => {
    await launchVocabulary();

    await addWord(' give  up ', 'rendirse\n');

    expect(screen.getByRole('button', { name: 'give up, rendirse, Learning' })).toBeOnTheScreen();
  });

  test('keeps the special characters of its meaning', async () => {
    const { database } = await launchVocabulary();

    await addWord('harbour', `"it's" </script> 100%\0 😀 ميناء`);

    expect(await listAllMyWords(database)).toMatchObject([
      { meaning: `"it's" </script> 100% 😀 ميناء` },
    ]);
  });

  test.each([
    ['no word', ' ', 'puerto', 'Type a word or phrase.'],
    ['only punctuation', '?!', 'puerto', 'Type a word or phrase.'],
    ['no meaning', 'harbour', ' ', 'Type a meaning, in any language.'],
    ['a 61-character word', 'a'.repeat(61), 'puerto', 'A word can have up to 60 characters.'],
    [
      'a 301-character meaning',
      'harbour',
      'a'.repeat(301),
      'A meaning can have up to 300 characters.',
    ],
  ])('is refused with %s', async (_description, word, meaning, expectedMessage) => {
    await launchVocabulary();

    await addWord(word, meaning);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not added twice, whatever its letter case', async () => {
    const { database } = await launchVocabulary([buildMyWord()]);

    await addWord('HARBOUR', 'port');

    expect(screen.getByText('Already saved')).toBeOnTheScreen();
    expect(await listAllMyWords(database)).toMatchObject([{ meaning: 'puerto' }]);
  });

  test('stays in the editor when the write fails', async () => {
    const { connection } = await launchVocabulary();
    connection.isDiskFull = true;

    await addWord('harbour', 'puerto');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('puerto')).toBeOnTheScreen();
  });

  test('keeps its source line when the Word Sheet found no meaning', async () => {
    const { database } = await launchPlayer();
    await longPressWord('lived');
    await pressButton('Add to my words');

    await saveField('Meaning', 'vivido');

    expect(await listAllMyWords(database)).toMatchObject([
      { word: 'lived', meaning: 'vivido', sourceLineText: 'I have lived here for years' },
    ]);
  });
});

describe('a saved word', () => {
  test('shows its box, due date and source line', async () => {
    await launchEditor([
      buildMyWord({ ...HARBOUR_SOURCE, box: 'reviewing', dueDate: '2027-01-11' }),
    ]);

    expect(screen.getByText('Reviewing')).toBeOnTheScreen();
    expect(screen.getByText('Due in 3 days')).toBeOnTheScreen();
    expect(screen.getByText(/^The old harbour has/)).toBeOnTheScreen();
  });

  test('keeps its box after an edit', async () => {
    await launchEditor([buildMyWord({ box: 'mastered' })]);

    await saveField('Meaning', 'port');

    expect(screen.getByRole('button', { name: 'harbour, port, Mastered' })).toBeOnTheScreen();
  });

  test('can change its own letter case', async () => {
    await launchEditor();

    await saveField('Word', 'Harbour');

    expect(screen.getByRole('button', { name: 'Harbour, puerto, Learning' })).toBeOnTheScreen();
  });

  test('cannot be renamed to another saved word', async () => {
    await launchEditor(buildMyWords());

    await saveField('Word', 'Rent');

    expect(screen.getByText('This word is already in My words.')).toBeOnTheScreen();
  });

  test('loses the duplicate error once it is retyped', async () => {
    await launchEditor(buildMyWords());
    await saveField('Word', 'Rent');

    await typeText('Word', 'Rental');

    expect(screen.queryByText('This word is already in My words.')).not.toBeOnTheScreen();
  });

  test('keeps unsaved text when leaving is cancelled', async () => {
    await launchEditor();
    await typeText('Meaning', 'port');

    await pressButtons('Back', 'Cancel');

    expect(screen.getByDisplayValue('port')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await launchEditor();

    await pressButtons('Delete word', 'Delete');

    expect(screen.getByText('No words yet')).toBeOnTheScreen();
  });
});
