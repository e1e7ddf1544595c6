import { screen } from '@testing-library/react-native';

import { insertRecording, listRecordings } from '@/lib/database/recordings';
import { buildLineReference } from '@/lib/drills/lineReference';
import { openTab, pressButton, pressElement } from '@/test/support/actions';
import { buildLines, LINE_TEXTS, NOW } from '@/test/support/factories';
import { launchApp, restartApp } from '@/test/support/launchApp';

const LINE_TEXT = LINE_TEXTS[2];

async function storeRecording({ database, recordingFiles }) {
  await insertRecording(database, {
    id: 'recording-1',
    ...buildLineReference(buildLines()[2]),
    // The subtitles have been renumbered since.
    lineIndex: 0,
    fileUri: await recordingFiles.createFile(2800),
    durationMs: 2800,
    createdAt: NOW.toISOString(),
  });
}

async function launchWithRecording(screenName = /^Recordings/) {
  const device = await launchApp({ prepare: storeRecording });
  await openTab('Me');
  await pressButton(screenName);
  const [fileUri] = await device.recordingFiles.listFiles();
  return { ...device, fileUri };
}

test('plays a saved recording', async () => {
  const { recordingFiles, fileUri } = await launchWithRecording();

  await pressButton(`Play: ${LINE_TEXT}`);

  expect(recordingFiles.playedUris).toEqual([fileUri]);
});

test('opens a recording beside its line, even after renumbering', async () => {
  await launchWithRecording();

  await pressElement(screen.getByText(LINE_TEXT));

  expect(screen.getByRole('heading', { name: 'Line 3 of 4' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'My recording' })).toHaveTextContent(/2\.8 s/);
});

test('says that a file is missing, and keeps the entry', async () => {
  const { recordingFiles, fileUri } = await launchWithRecording();
  await recordingFiles.deleteFile(fileUri);

  await pressButton(`Play: ${LINE_TEXT}`);

  expect(screen.getByText(/audio file is missing/)).toBeOnTheScreen();
  expect(screen.getByText(LINE_TEXT)).toBeOnTheScreen();
});

test('deletes a recording with its file after confirmation', async () => {
  const { recordingFiles } = await launchWithRecording();

  await pressButton(`Delete: ${LINE_TEXT}`);
  await pressButton('Delete');

  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
  expect(await recordingFiles.listFiles()).toEqual([]);
});

test('keeps the file if its row cannot be deleted', async () => {
  const { connection, recordingFiles, fileUri } = await launchWithRecording();
  connection.isDiskFull = true;

  await pressButton(`Delete: ${LINE_TEXT}`);
  await pressButton('Delete');

  expect(await recordingFiles.listFiles()).toEqual([fileUri]);
});

test('"Clear recordings" in Settings deletes every recording with its file', async () => {
  const { database, recordingFiles } = await launchWithRecording(/^Settings/);

  await pressButton(/^Clear recordings/);
  await pressButton('Delete');

  expect(await listRecordings(database)).toEqual([]);
  expect(await recordingFiles.listFiles()).toEqual([]);
});

test('startup deletes only the files that were never saved', async () => {
  const device = await launchWithRecording();
  await device.recordingFiles.createFile(1000);

  await restartApp(device);

  expect(await device.recordingFiles.listFiles()).toEqual([device.fileUri]);
});
