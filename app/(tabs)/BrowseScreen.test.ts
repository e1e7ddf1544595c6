import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, pressControl, typeText } from '@/test/support/actions';
import { buildVideo } from '@/test/support/factories';
import { launchApp } from '@/test/support/launchApp';

const UNUSUAL_TITLE = `100% "fluent" </script> 😀 مرحبا`;
const VIDEOS = [
  buildVideo(),
  buildVideo({ id: 'fluency0001', title: UNUSUAL_TITLE, bandMin: 8, bandMax: 9 }),
];

async function openBrowse(videos = VIDEOS) {
  const device = await launchApp({ apiData: { videos } });
  await openTab('Browse');
  return device;
}

async function searchVideos(text) {
  await typeText('Search videos', text);
  await advanceTime(300);
}

async function selectTopBand() {
  await pressButton('Band');
  await pressControl('radio', 'Band 8+');
}

function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: /pace$/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('filters by band', async () => {
  await openBrowse();

  await selectTopBand();

  expect(getListedTitles()).toEqual([UNUSUAL_TITLE]);
});

test('filters the cached catalogue while offline', async () => {
  const device = await openBrowse();
  await act(() => device.networkMonitor.setOnline(false));

  await selectTopBand();

  expect(getListedTitles()).toEqual([UNUSUAL_TITLE]);
});

test.each(['%', '"fluent"', '</script>', '😀', 'مرحبا', 'flu\0ent'])(
  'searches titles for %j as plain text',
  async (text) => {
    await openBrowse();

    await searchVideos(text);

    expect(getListedTitles()).toEqual([UNUSUAL_TITLE]);
  },
);

test('"Clear filters" recovers from a search with no result', async () => {
  await openBrowse();
  await searchVideos('zebra');

  await pressButton('Clear filters');
  await advanceTime(300);

  expect(getListedTitles()).toHaveLength(2);
});

test('requests the next page of 20 at the end of the list', async () => {
  const device = await openBrowse(
    Array.from({ length: 30 }, (_, index) => buildVideo({ id: `video${index}` })),
  );

  await fireEvent(screen.getByTestId('browse-results'), 'endReached');
  await advanceTime();

  expect(device.server.requestUrls.at(-1).search).toBe('?page=2&size=20');
});

test('a playlist card opens its videos', async () => {
  await openBrowse();

  await pressButton(/Speaking in 14 days/);

  expect(getListedTitles()).toEqual(['Your hometown']);
});
