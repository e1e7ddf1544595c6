import type { Video } from '@/lib/api/types';
import { CATALOGUE_PAGE_SIZE, type VideoFilters, type VideoPage } from '@/lib/catalogue/filters';
import { normalizeSearchText } from '@/lib/text/searchText';

import type { SqlExecutor, SqlValue } from './database';
import { insertRows } from './insertRows';

export interface CachedVideo extends Video {
  /** True when the server withdrew the video or this phone's player could not play it. */
  isUnavailable: boolean;
}

const IS_LISTED = `record ->> 'embeddable' AND NOT isHidden`;

/** Keeps the local availability flags, and ignores a record that is older than the cached one. */
export async function upsertVideos(
  executor: SqlExecutor,
  videos: readonly Video[],
  nowMs: number,
): Promise<void> {
  const rows = videos.map((video) => ({
    id: video.id,
    record: video,
    searchTitle: normalizeSearchText(video.title),
    publishedAtMs: Date.parse(video.publishedAt),
    updatedAtMs: Date.parse(video.updatedAt),
    cachedAtMs: nowMs,
  }));
  await insertRows(
    executor,
    'videos',
    rows,
    `DO UPDATE SET record = excluded.record, searchTitle = excluded.searchTitle,
       publishedAtMs = excluded.publishedAtMs, updatedAtMs = excluded.updatedAtMs,
       cachedAtMs = excluded.cachedAtMs
     WHERE excluded.updatedAtMs >= updatedAtMs`,
  );
}

export async function findCachedVideo(
  executor: SqlExecutor,
  id: string,
): Promise<CachedVideo | null> {
  const row = await executor.selectFirst<{ record: string; unavailableAtMs: number | null }>(
    'SELECT record, unavailableAtMs FROM videos WHERE id = ?',
    [id],
  );
  if (!row) return null;
  const video: Video = JSON.parse(row.record);
  return { ...video, isUnavailable: !video.embeddable || row.unavailableAtMs !== null };
}

function buildConditions({
  category,
  skill,
  band,
  topic,
  q,
}: VideoFilters): [sql: string, value: SqlValue][] {
  const conditions: [string, SqlValue][] = [];
  if (category) conditions.push([`record ->> 'category' = ?`, category]);
  if (skill) conditions.push([`? IN (SELECT value FROM json_each(record, '$.skills'))`, skill]);
  if (topic) conditions.push([`? IN (SELECT value FROM json_each(record, '$.topics'))`, topic]);
  if (band) conditions.push([`record ->> 'bandMax' >= ?`, Number(band)]);
  if (band && band !== '8') conditions.push([`record ->> 'bandMin' < ?`, Number(band) + 1]);
  for (const term of normalizeSearchText(q ?? '').match(/\S+/g) ?? []) {
    conditions.push(['instr(searchTitle, ?)', term]);
  }
  return conditions;
}

/** Applies the same filters and order as the server's `/catalogue`. */
export async function getCachedVideoPage(
  executor: SqlExecutor,
  filters: VideoFilters,
  page: number,
): Promise<VideoPage> {
  const conditions = buildConditions(filters);
  const rows = await executor.selectAll<{ record: string }>(
    `SELECT record FROM videos
     WHERE ${[IS_LISTED, ...conditions.map(([sql]) => sql)].join(' AND ')}
     ORDER BY publishedAtMs DESC, id DESC LIMIT ? OFFSET ?`,
    [
      ...conditions.map(([, value]) => value),
      CATALOGUE_PAGE_SIZE + 1,
      (page - 1) * CATALOGUE_PAGE_SIZE,
    ],
  );
  return {
    items: rows.slice(0, CATALOGUE_PAGE_SIZE).map((row): Video => JSON.parse(row.record)),
    page,
    hasMore: rows.length > CATALOGUE_PAGE_SIZE,
  };
}

export async function listHiddenVideoIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectAll<{ id: string }>('SELECT id FROM videos WHERE isHidden');
  return rows.map((row) => row.id);
}

export async function markVideoUnavailable(
  executor: SqlExecutor,
  id: string,
  nowMs: number,
): Promise<void> {
  await executor.executeStatement('UPDATE videos SET unavailableAtMs = ? WHERE id = ?', [
    nowMs,
    id,
  ]);
}

export async function markVideoAvailable(executor: SqlExecutor, id: string): Promise<void> {
  await executor.executeStatement(
    'UPDATE videos SET unavailableAtMs = NULL, isHidden = 0 WHERE id = ?',
    [id],
  );
}

/** Hides the videos marked unavailable after `expiryMs`, and clears the older marks. */
export async function applyUnavailableMarks(
  executor: SqlExecutor,
  expiryMs: number,
): Promise<void> {
  await executor.executeStatement(
    `UPDATE videos
     SET isHidden = unavailableAtMs > ?1, unavailableAtMs = iif(unavailableAtMs > ?1, unavailableAtMs, NULL)
     WHERE unavailableAtMs IS NOT NULL`,
    [expiryMs],
  );
}

export async function deleteVideosCachedBefore(
  executor: SqlExecutor,
  timeMs: number,
): Promise<void> {
  await executor.executeStatement('DELETE FROM videos WHERE cachedAtMs < ?', [timeMs]);
}

/** Keeps the `maxCount` most recently cached videos, and every video that learner data refers to. */
export async function evictVideos(
  executor: SqlExecutor,
  maxCount: number,
  favouriteIds: readonly string[],
): Promise<void> {
  await executor.executeStatement(
    `DELETE FROM videos
     WHERE id IN (SELECT id FROM videos ORDER BY cachedAtMs DESC LIMIT -1 OFFSET ?)
       AND id NOT IN (
         SELECT value FROM json_each(?)
         UNION SELECT videoId FROM watchHistory
         UNION SELECT videoId FROM recordings
         UNION SELECT videoId FROM drillResults
         UNION SELECT videoId FROM notes WHERE videoId IS NOT NULL
         UNION SELECT sourceVideoId FROM myWords WHERE sourceVideoId IS NOT NULL
       )`,
    [maxCount, JSON.stringify(favouriteIds)],
  );
}
