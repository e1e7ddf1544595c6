import { millisecondsInDay } from 'date-fns/constants';

import { evictResponses, saveCachedResponse } from '@/lib/database/responses';
import { saveSyncState } from '@/lib/database/syncState';
import { evictVideos, upsertVideos } from '@/lib/database/videos';
import { upsertWatchEntries } from '@/lib/database/watchHistory';
import { createTestDataSources } from '@/test/support/dataSources';
import { buildVideo, NOW } from '@/test/support/factories';

import { evictCache } from './eviction';

async function listVideoIds(database) {
  return (await database.selectAll('SELECT id FROM videos ORDER BY id')).map(({ id }) => id);
}

test.each([
  ['deletes host metadata that no sync has confirmed for 30 days', 0, []],
  ['keeps old host metadata that a recent sync has confirmed', 29, ['hometown001']],
])('%s', async (_description, syncDay, expectedIds) => {
  const { database } = await createTestDataSources();
  await upsertVideos(database, [buildVideo()], 0);
  await saveSyncState(database, { cursorMs: 0, syncedAtMs: syncDay * millisecondsInDay });

  await evictCache(database, [], 31 * millisecondsInDay);

  expect(await listVideoIds(database)).toEqual(expectedIds);
});

test('keeps the videos that learner data refers to when the cache is over its limit', async () => {
  const { database } = await createTestDataSources();
  await upsertVideos(
    database,
    ['favourite', 'unreferenced', 'watched'].map((id) => buildVideo({ id })),
    0,
  );
  await upsertWatchEntries(database, [
    {
      videoId: 'watched',
      positionMs: 0,
      watchedFraction: 0,
      watchedAt: NOW.toISOString(),
    },
  ]);

  await evictVideos(database, 0, ['favourite']);

  expect(await listVideoIds(database)).toEqual(['favourite', 'watched']);
});

test('evicts the oldest responses first', async () => {
  const { database } = await createTestDataSources();
  await saveCachedResponse(database, 'old', 'x'.repeat(60), 1);
  await saveCachedResponse(database, 'new', 'x'.repeat(60), 2);

  await evictResponses(database, 100);

  expect(await database.selectAll('SELECT key FROM responses')).toEqual([{ key: 'new' }]);
});
