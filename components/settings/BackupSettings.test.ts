import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/actions';
import { buildBackupContent } from '@/test/support/backupFactory';
import { launchApp } from '@/test/support/launchApp';

const CONTENT = buildBackupContent();

async function openSettings(options) {
  const device = await launchApp(options);
  await openTab('Me');
  await pressButton(/^Settings/);
  return device;
}

async function restoreContent({ fileExchange }, content) {
  fileExchange.pickedContent = JSON.stringify(content);
  await pressButton('Restore backup');
}

async function exportContent({ fileExchange }) {
  await pressButton('Export backup');
  return JSON.parse(fileExchange.sharedFiles.at(-1).content);
}

test('exports everything that was restored', async () => {
  const device = await openSettings();

  await restoreContent(device, CONTENT);

  expect(await exportContent(device)).toMatchObject(CONTENT);
});

test('a repeated restore adds nothing', async () => {
  const device = await openSettings();
  await restoreContent(device, CONTENT);
  const firstExport = await exportContent(device);

  await restoreContent(device, CONTENT);

  expect(await exportContent(device)).toEqual(firstExport);
});

test('an older backup does not undo a newer edit', async () => {
  const device = await openSettings();
  const editedNote = { ...CONTENT.notes[0], text: 'Edited', updatedAt: '2027-02-01T00:00:00.000Z' };
  await restoreContent(device, { ...CONTENT, notes: [editedNote] });

  await restoreContent(device, CONTENT);

  expect((await exportContent(device)).notes).toMatchObject([{ text: 'Edited' }]);
});

test('a restore never removes the ads', async () => {
  const device = await openSettings();

  await restoreContent(device, { ...CONTENT, settings: { adsRemoved: true } });

  expect(screen.getByRole('button', { name: 'Remove ads' })).toBeOnTheScreen();
});

test('a failed write leaves all data as it was', async () => {
  const device = await openSettings();
  const initialExport = await exportContent(device);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await restoreContent(device, CONTENT);

  expect(await exportContent(device)).toEqual(initialExport);
});

test('tells the learner why a file was rejected', async () => {
  const device = await openSettings();

  await restoreContent(device, { ...CONTENT, version: 2 });

  expect(
    screen.getByText(
      'This backup is from a newer Clipband. Update the app first. Nothing was changed.',
    ),
  ).toBeOnTheScreen();
});

test('shares the words as a dated CSV file', async () => {
  const device = await openSettings();

  await pressButton('Export words for Anki or a spreadsheet');

  expect(device.fileExchange.sharedFiles).toMatchObject([
    { name: 'clipband-words-2027-01-08.csv' },
  ]);
});
