import { startOfDay } from 'date-fns/startOfDay';

import { listLatestListenResults } from '@/lib/database/drillResults';
import { listRecentErrorTypes } from '@/lib/database/progress';
import type { DataSources } from '@/lib/dataSources';
import type { RandomSource } from '@/lib/random';

import { loadLineSources } from './loadLineSources';
import { type LineSource, type MistakeItem, selectMistakeSet } from './selectMistakeSet';

export type OpenVideo = Pick<LineSource, 'video' | 'lines'>;

/** With `openVideo`, the set holds only lines of that video. */
export async function loadMistakeSet(
  dataSources: DataSources,
  now: Date,
  random: RandomSource,
  openVideo?: OpenVideo,
): Promise<MistakeItem[]> {
  const { database } = dataSources;
  const recentErrorTypes = await listRecentErrorTypes(database);
  const options = { recentErrorTypes, missedBefore: startOfDay(now), random };
  const sources = openVideo
    ? [{ ...openVideo, attempts: await listLatestListenResults(database, openVideo.video.id) }]
    : await loadLineSources(dataSources, options);
  return selectMistakeSet(sources, options);
}
