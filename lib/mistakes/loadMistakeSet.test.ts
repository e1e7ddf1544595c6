import fc from 'fast-check';

import { saveDrillResults } from '@/lib/database/drillResults';
import { markVideoUnavailable, upsertVideos } from '@/lib/database/videos';
import { buildLineReference } from '@/lib/drills/lineReference';
import { createTestDataSources } from '@/test/support/dataSources';
import { buildDrillResult } from '@/test/support/drillFactories';
import { buildLines, buildVideo, LINE_TEXTS, NOW } from '@/test/support/factories';

import { loadMistakeSet } from './loadMistakeSet';

const TOMORROW = new Date(2027, 0, 9, 8);
const TOWN_TEXTS = [
  'I have lived in this quiet little town near the southern coast for years.',
  'Most residents walk or cycle to work when the weather is warm enough.',
  'That said, rents have risen considerably since the new railway opened.',
  'The waterfront was once full of derelict warehouses.',
  'The council converted the old mill into flats and galleries.',
  'She works at the hospital and always takes the bus.',
  'My neighbours organise a famous street festival every summer.',
  'The surrounding countryside is picturesque in autumn.',
  'The narrow roads are congested during the tourist season.',
  'Young families often move away to find cheaper housing.',
  'Local children learn to sail in the sheltered bay.',
  'Fishing boats still leave the harbour before dawn.',
  'Nobody knows why the business closed.',
  'Several small shops sell fresh bread and cheese.',
  'Sandy beaches stretch along the western shore.',
  'The ancient castle attracts visitors from abroad.',
];
const TOWN_PLURAL_PATTERN =
  /^(years|residents|rents|warehouses|flats|galleries|neighbours|roads|families|children|boats|shops|beaches|visitors)$/;

/** Each video has one line that was missed at `NOW`. */
async function prepareMissedVideos(videoIds) {
  const videos = videoIds.map((id) => buildVideo({ id }));
  const lines = videoIds.flatMap((id) => buildLines([LINE_TEXTS[0]], id));
  const dataSources = await createTestDataSources({ videos, lines });
  await upsertVideos(dataSources.database, videos, NOW.getTime());
  await saveDrillResults(
    dataSources.database,
    videoIds.map((videoId) => buildDrillResult({ id: videoId, videoId })),
  );
  return dataSources;
}

async function listSetVideoIds(dataSources) {
  const items = await loadMistakeSet(dataSources, TOMORROW, () => 0);
  return items.map(({ line }) => line.videoId);
}

test.each([
  ['the same day', NOW],
  ['the next day', TOMORROW],
])('after three plural mistakes, at least half of the blanks are plurals on %s', async (_, now) => {
  const lines = buildLines(TOWN_TEXTS);
  const dataSources = await createTestDataSources({ lines });
  await upsertVideos(dataSources.database, [buildVideo()], NOW.getTime());
  const results = ['years', 'residents', 'rents'].map((word, index) =>
    buildDrillResult({ id: word, ...buildLineReference(lines[index]), missedAnswers: [word] }),
  );
  await saveDrillResults(dataSources.database, results);

  const property = fc.asyncProperty(fc.infiniteStream(fc.nat(999)), async (values) => {
    const items = await loadMistakeSet(dataSources, now, () => values.next().value / 1000);
    const blanks = items.flatMap((item) => item.blanks);
    const plurals = blanks.filter(({ expectedText }) => TOWN_PLURAL_PATTERN.test(expectedText));
    expect(items).toHaveLength(10);
    expect(plurals.length / blanks.length).toBeGreaterThanOrEqual(0.5);
  });

  await fc.assert(property, { seed: 3 });
});

test('brings back the missed lines of seven videos', async () => {
  const dataSources = await prepareMissedVideos([...'abcdefg']);

  expect(await listSetVideoIds(dataSources)).toEqual(['a', 'b', 'c', 'd', 'e', 'f', 'g']);
});

test('requests no more subtitles than a set needs', async () => {
  const dataSources = await prepareMissedVideos([...'abcdefghijklmnopqrst']);

  await listSetVideoIds(dataSources);

  expect(dataSources.server.requestUrls).toHaveLength(10);
});

test('skips a video that is marked unavailable', async () => {
  const dataSources = await prepareMissedVideos(['a', 'b']);

  await markVideoUnavailable(dataSources.database, 'a', NOW.getTime());

  expect(await listSetVideoIds(dataSources)).toEqual(['b']);
});

test('skips a video that the server no longer has', async () => {
  const dataSources = await prepareMissedVideos(['a']);

  await saveDrillResults(dataSources.database, [buildDrillResult({ videoId: 'deleted' })]);

  expect(await listSetVideoIds(dataSources)).toEqual(['a']);
});
