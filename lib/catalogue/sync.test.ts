import { millisecondsInDay } from 'date-fns/constants';

import { findSyncState } from '@/lib/database/syncState';
import {
  getCachedVideoPage,
  listHiddenVideoIds,
  markVideoUnavailable,
} from '@/lib/database/videos';
import { createTestDataSources } from '@/test/support/dataSources';
import { buildVideo, VIDEO_ID } from '@/test/support/factories';

import { downloadVideoPage } from './downloads';
import { syncCatalogue } from './sync';

const LATER_UPDATE = '2027-01-05T00:00:00.000Z';

async function createBrowsedSources() {
  const sources = await createTestDataSources();
  await downloadVideoPage(sources, {}, 1);
  return sources;
}

function publishTwoPages({ server }) {
  server.data.videos.push(
    ...Array.from({ length: 150 }, (_, index) =>
      buildVideo({ id: `new${index}`, updatedAt: LATER_UPDATE }),
    ),
  );
}

async function getCursor({ database }) {
  return new Date((await findSyncState(database)).cursorMs).toISOString();
}

test('requests nothing on a fresh install', async () => {
  const sources = await createTestDataSources();

  await syncCatalogue(sources, 0);

  expect(sources.server.requestUrls).toEqual([]);
});

test('removes a withdrawn video from the cached lists', async () => {
  const sources = await createBrowsedSources();
  sources.server.data.videos = [buildVideo({ embeddable: false, updatedAt: LATER_UPDATE })];

  await syncCatalogue(sources, 0);

  expect((await getCachedVideoPage(sources.database, {}, 1)).items).toEqual([]);
});

test("stores the server's change time after the last page", async () => {
  const sources = await createBrowsedSources();
  publishTwoPages(sources);

  await syncCatalogue(sources, 0);

  expect(await getCursor(sources)).toBe('2027-01-05T00:00:00.000Z');
});

test('keeps the old cursor when the network drops between pages', async () => {
  const sources = await createBrowsedSources();
  publishTwoPages(sources);
  sources.server.getFault = (url) => (url.searchParams.get('page') === '2' ? 'down' : null);

  await expect(syncCatalogue(sources, 0)).rejects.toThrow('request failed');

  expect(await getCursor(sources)).toBe('2027-01-01T00:00:00.000Z');
});

test.each([
  [6, ['hometown001']],
  [7, []],
])('%i days after a player error, a sync hides %j', async (dayCount, expectedIds) => {
  const sources = await createBrowsedSources();
  await markVideoUnavailable(sources.database, VIDEO_ID, 0);

  await syncCatalogue(sources, dayCount * millisecondsInDay);

  expect(await listHiddenVideoIds(sources.database)).toEqual(expectedIds);
});
