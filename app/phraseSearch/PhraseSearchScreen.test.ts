import { screen } from '@testing-library/react-native';

import { advanceTime, longPressWord, openTab, pressButton, typeText } from '@/test/support/actions';
import { buildLines, buildVideo } from '@/test/support/factories';
import { launchApp, launchPlayer } from '@/test/support/launchApp';

const apiData = {
  videos: [buildVideo(), buildVideo({ id: 'sydney00001', title: 'Sydney' })],
  lines: [
    ...buildLines(),
    ...buildLines(['Welcome.', 'Ferries cross the harbour.'], 'sydney00001'),
  ],
};

async function searchFromWordSheet(word) {
  await longPressWord(word);
  await pressButton(/^Hear it in other videos/);
}

test('a match from the Word Sheet opens the other video at its line', async () => {
  const device = await launchPlayer({ apiData });
  await searchFromWordSheet('harbour');

  await pressButton(/harbour/);
  await advanceTime(100);

  expect(screen.getByRole('heading', { name: 'Sydney' })).toBeOnTheScreen();
  expect(device.getPlayer().getCurrentTime()).toBeCloseTo(4, 0);
});

test('a match starts playing without another tap', async () => {
  const device = await launchPlayer({ apiData });
  await searchFromWordSheet('harbour');

  await pressButton(/harbour/);
  await advanceTime(2000);

  expect(device.getPlayer().getCurrentTime()).toBeGreaterThan(5);
});

test("Browse's search leads to the matching lines of every video", async () => {
  await launchApp({ apiData });
  await openTab('Browse');
  await typeText('Search videos', 'harbour');
  await advanceTime(300);

  await pressButton(/^Hear it in videos/);

  expect(screen.getAllByRole('button', { name: /harbour/ })).toHaveLength(2);
});

test('does not present a failed search as an empty result', async () => {
  const device = await launchPlayer({ apiData });
  device.server.getFault = () => 'internalError';

  await searchFromWordSheet('harbour');

  expect(screen.getByText("Couldn't search the subtitles")).toBeOnTheScreen();
});
