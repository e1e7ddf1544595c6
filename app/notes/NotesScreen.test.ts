import { screen } from '@testing-library/react-native';

import { openTab, pressButton, typeText } from '@/test/support/actions';
import { launchApp, launchPlayer, restartApp } from '@/test/support/launchApp';

async function openNotes() {
  await openTab('Me');
  await pressButton(/^Notes/);
}

async function launchNotes() {
  const device = await launchApp();
  await openNotes();
  return device;
}

async function writeNote(text) {
  await pressButton('New note');
  await typeText('Note', text);
  await pressButton('Save note');
}

test('lists a note by its first line after a restart', async () => {
  const device = await launchNotes();
  await writeNote('First line\nSecond line');

  await restartApp(device);
  await openNotes();

  expect(screen.getByText('First line')).toBeOnTheScreen();
});

test('stores trimmed text with its special characters unchanged', async () => {
  const { database } = await launchNotes();

  await writeNote(`  "it's" </script> 100%\0 😀 مرحبا\n`);

  expect(await database.selectAll('SELECT text FROM notes')).toEqual([
    { text: `"it's" </script> 100% 😀 مرحبا` },
  ]);
});

test.each([
  ['an empty note', ' \n ', 'Write something before saving.'],
  ['5,001 characters', 'a'.repeat(5001), 'A note can have up to 5,000 characters.'],
])('refuses %s', async (_description, text, expectedMessage) => {
  await launchNotes();

  await writeNote(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('accepts 5,000 characters', async () => {
  const { database } = await launchNotes();

  await writeNote('😀'.repeat(5000));

  expect(await database.selectAll('SELECT length(text) AS length FROM notes')).toEqual([
    { length: 5000 },
  ]);
});

test('searches in any letter case and script', async () => {
  await launchNotes();
  await writeNote('Привет');
  await writeNote('Hello');

  await typeText('Search notes', 'ПРИВ');

  expect(screen.getByRole('button', { name: /^Edit note/ })).toHaveAccessibleName(
    'Edit note: Привет',
  );
});

test('asks before leaving with unsaved text', async () => {
  await launchNotes();
  await pressButton('New note');
  await typeText('Note', 'Unsaved');

  await pressButton('Back');
  await pressButton('Cancel');

  expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
});

test('keeps the text in the editor when the write fails', async () => {
  const device = await launchNotes();
  device.connection.isDiskFull = true;

  await writeNote('Unsaved');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
});

test('treats 0 as a valid timestamp', async () => {
  await launchPlayer();
  await pressButton('Notes');

  await writeNote('Opening');

  expect(screen.getByText('0:00')).toBeOnTheScreen();
});
