import { createTestDataSources } from '@/test/support/dataSources';
import { buildVideo } from '@/test/support/factories';

import { findCachedVideo, getCachedVideoPage, markVideoUnavailable, upsertVideos } from './videos';

const VIDEOS = [
  buildVideo({ id: 'd', title: '100% ÉCOLE', category: 'tips', bandMin: 4, bandMax: 4.5 }),
  buildVideo({ id: 'c', skills: ['reading'], bandMin: 5.5, bandMax: 6 }),
  buildVideo({ id: 'b', category: 'topics', topics: ['music'], bandMin: 8.5, bandMax: 9 }),
  buildVideo({ id: 'a', embeddable: false }),
];

test.each([
  [{}, ['d', 'c', 'b']],
  [{ category: 'tips' }, ['d']],
  [{ skill: 'reading' }, ['c']],
  [{ topic: 'music' }, ['b']],
  [{ band: '5' }, ['c']],
  [{ band: '8' }, ['b']],
  [{ q: '%' }, ['d']],
  [{ q: '_' }, []],
  [{ q: 'école 100' }, ['d']],
  [{ q: 'ecole' }, ['d']],
  [{ category: 'tips', band: '8' }, []],
])('filters the cache by %j', async (filters, expectedIds) => {
  const { database } = await createTestDataSources();
  await upsertVideos(database, VIDEOS, 0);

  const { items } = await getCachedVideoPage(database, filters, 1);

  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

test('keeps the unavailable mark through an upsert', async () => {
  const { database } = await createTestDataSources();
  await upsertVideos(database, VIDEOS, 0);
  await markVideoUnavailable(database, 'b', 0);

  await upsertVideos(database, VIDEOS, 1);

  expect((await findCachedVideo(database, 'b')).isUnavailable).toBe(true);
});

test('ignores a record that is older than the cached one', async () => {
  const { database } = await createTestDataSources();
  await upsertVideos(
    database,
    [buildVideo({ id: 'a', title: 'New', updatedAt: '2027-01-02T00:00:00Z' })],
    0,
  );

  await upsertVideos(
    database,
    [buildVideo({ id: 'a', title: 'Old', updatedAt: '2027-01-01T00:00:00Z' })],
    1,
  );

  expect((await findCachedVideo(database, 'a')).title).toBe('New');
});
