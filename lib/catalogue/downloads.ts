import { fetchCataloguePage } from '@/lib/api/catalogue';
import { fetchPlaylist } from '@/lib/api/playlists';
import type { CataloguePage, PlaylistDetail } from '@/lib/api/types';
import { fetchVideo } from '@/lib/api/videos';
import type { Database } from '@/lib/database/database';
import { initializeSyncState } from '@/lib/database/syncState';
import { type CachedVideo, findCachedVideo, upsertVideos } from '@/lib/database/videos';
import type { DataSources } from '@/lib/dataSources';
import { logFailure } from '@/lib/logging';

import { CATALOGUE_PAGE_SIZE, type VideoFilters, type VideoPage } from './filters';
import { getCursorMs } from './sync';

// A full disk must not stop the learner from browsing online.
const logCacheFailure = logFailure('caching videos');

function cachePage(database: Database, page: CataloguePage, nowMs: number): Promise<void> {
  return database.runTransaction(async (executor) => {
    await upsertVideos(executor, page.items, nowMs);
    await initializeSyncState(executor, { cursorMs: getCursorMs(page), syncedAtMs: nowMs });
  });
}

export async function downloadVideoPage(
  { apiClient, database }: DataSources,
  filters: VideoFilters,
  page: number,
): Promise<VideoPage> {
  const cataloguePage = await fetchCataloguePage(apiClient, {
    ...filters,
    page,
    size: CATALOGUE_PAGE_SIZE,
  });
  await cachePage(database, cataloguePage, Date.now()).catch(logCacheFailure);
  return cataloguePage;
}

export async function downloadPlaylist(
  { apiClient, database }: DataSources,
  id: string,
): Promise<PlaylistDetail> {
  const playlist = await fetchPlaylist(apiClient, id);
  await upsertVideos(database, playlist.videos, Date.now()).catch(logCacheFailure);
  return playlist;
}

/** Requests only a video that is not cached, because the sync keeps cached videos current. */
export async function loadVideo(
  { apiClient, database }: DataSources,
  id: string,
): Promise<CachedVideo> {
  const cachedVideo = await findCachedVideo(database, id);
  if (cachedVideo) return cachedVideo;
  const video = await fetchVideo(apiClient, id);
  await upsertVideos(database, [video], Date.now()).catch(logCacheFailure);
  return { ...video, isUnavailable: !video.embeddable };
}
