import { isNotFoundError } from '@/lib/api/client';
import { fetchSubtitleLines } from '@/lib/api/videos';
import { loadVideo } from '@/lib/catalogue/downloads';
import { listLatestListenResults } from '@/lib/database/drillResults';
import { listMissedVideoIds, listRecentVideoIds } from '@/lib/database/mistakeVideos';
import type { DataSources } from '@/lib/dataSources';

import {
  type LineSource,
  listMissedLines,
  type SelectionOptions,
  SET_SIZE,
} from './selectMistakeSet';

const BATCH_SIZE = 5;

/** Returns null for an unavailable video. Subtitles come from the server, with any correction. */
async function loadLineSource(
  dataSources: DataSources,
  videoId: string,
): Promise<LineSource | null> {
  try {
    const video = await loadVideo(dataSources, videoId);
    if (video.isUnavailable) return null;
    const lines = await fetchSubtitleLines(dataSources.apiClient, videoId);
    return { video, lines, attempts: await listLatestListenResults(dataSources.database, videoId) };
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}

async function loadBatch(dataSources: DataSources, videoIds: string[]): Promise<LineSource[]> {
  const sources = await Promise.all(videoIds.map((id) => loadLineSource(dataSources, id)));
  return sources.filter((source) => source !== null);
}

/** Loads videos with missed lines until those fill a set, and adds recent videos if they do not. */
export async function loadLineSources(
  dataSources: DataSources,
  { missedBefore, recentErrorTypes }: SelectionOptions,
): Promise<LineSource[]> {
  const missedIds = await listMissedVideoIds(dataSources.database, missedBefore);
  const sources: LineSource[] = [];
  for (let index = 0; index < missedIds.length; index += BATCH_SIZE) {
    sources.push(...(await loadBatch(dataSources, missedIds.slice(index, index + BATCH_SIZE))));
    const missedLines = sources.flatMap((source) => listMissedLines(source, missedBefore));
    if (missedLines.length >= SET_SIZE) return sources;
  }
  if (recentErrorTypes.length === 0) return sources;
  const recentIds = await listRecentVideoIds(dataSources.database, BATCH_SIZE);
  const otherIds = recentIds.filter((id) => !missedIds.includes(id));
  return [...sources, ...(await loadBatch(dataSources, otherIds))];
}
