import { millisecondsInWeek } from 'date-fns/constants';

import { fetchCataloguePage } from '@/lib/api/catalogue';
import type { CataloguePage } from '@/lib/api/types';
import { findSyncState, saveSyncState } from '@/lib/database/syncState';
import { applyUnavailableMarks, upsertVideos } from '@/lib/database/videos';
import type { DataSources } from '@/lib/dataSources';

const SYNC_PAGE_SIZE = 100;
const UNAVAILABLE_MARK_LIFETIME_MS = millisecondsInWeek;

export function getCursorMs({ latestUpdatedAt }: CataloguePage): number {
  return latestUpdatedAt === null ? 0 : Date.parse(latestUpdatedAt);
}

/** Brings the server's additions, edits and withdrawals into the cache. */
export async function syncCatalogue(
  { apiClient, database }: DataSources,
  nowMs: number,
): Promise<void> {
  const syncState = await findSyncState(database);
  // A fresh install has nothing to update; its first list sets the cursor.
  if (!syncState) return;
  const since = new Date(syncState.cursorMs).toISOString();

  async function downloadChanges(page: number): Promise<CataloguePage> {
    const changes = await fetchCataloguePage(apiClient, { since, page, size: SYNC_PAGE_SIZE });
    await upsertVideos(database, changes.items, nowMs);
    return changes;
  }

  const firstPage = await downloadChanges(1);
  let lastPage = firstPage;
  while (lastPage.hasMore) lastPage = await downloadChanges(lastPage.page + 1);

  // A change made during the sync is newer than the first page's cursor, so the next sync gets it.
  await saveSyncState(database, { cursorMs: getCursorMs(firstPage), syncedAtMs: nowMs });
  await applyUnavailableMarks(database, nowMs - UNAVAILABLE_MARK_LIFETIME_MS);
}
