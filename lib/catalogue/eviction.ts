import { millisecondsInDay } from 'date-fns/constants';

import type { SqlExecutor } from '@/lib/database/database';
import { deleteResponsesCachedBefore, evictResponses } from '@/lib/database/responses';
import { findSyncState } from '@/lib/database/syncState';
import { evictTranslations } from '@/lib/database/translations';
import { deleteVideosCachedBefore, evictVideos } from '@/lib/database/videos';

export const PLAYLIST_KEY_PREFIX = 'playlist/';

/** The video host's terms allow its metadata to be stored this long without a refresh. */
const HOST_METADATA_LIFETIME_MS = 30 * millisecondsInDay;
const MAX_VIDEO_COUNT = 5000;
const MAX_TRANSLATION_COUNT = 50_000;
const MAX_RESPONSE_CHARACTERS = 40_000_000;

export async function evictCache(
  executor: SqlExecutor,
  favouriteIds: readonly string[],
  nowMs: number,
): Promise<void> {
  const expiryMs = nowMs - HOST_METADATA_LIFETIME_MS;
  const syncState = await findSyncState(executor);
  // A completed sync confirms every cached video, whether or not it changed.
  if (!syncState || syncState.syncedAtMs < expiryMs) {
    await deleteVideosCachedBefore(executor, expiryMs);
  }
  await deleteResponsesCachedBefore(executor, PLAYLIST_KEY_PREFIX, expiryMs);

  await evictVideos(executor, MAX_VIDEO_COUNT, favouriteIds);
  await evictResponses(executor, MAX_RESPONSE_CHARACTERS);
  await evictTranslations(executor, MAX_TRANSLATION_COUNT);
}
