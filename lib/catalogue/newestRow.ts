import type { Video } from '@/lib/api/types';
import { formatLocalDate } from '@/lib/localDate';

/** Selects the videos of the phone's calendar day, or the latest ones on a day with none. */
export function selectNewestRow(
  latestVideos: Video[],
  localDate: string,
): { title: string; videos: Video[] } {
  const todaysVideos = latestVideos.filter(
    (video) => formatLocalDate(video.publishedAt) === localDate,
  );
  return todaysVideos.length > 0
    ? { title: 'New today', videos: todaysVideos }
    : { title: 'Latest', videos: latestVideos };
}

/** Both lists are newest first. An older video that moves up after a withdrawal is not new. */
export function hasNewerVideo(serverVideos: Video[], shownVideos: Video[]): boolean {
  const newestShownMs = shownVideos[0] ? Date.parse(shownVideos[0].publishedAt) : 0;
  const shownIds = new Set(shownVideos.map((video) => video.id));
  return serverVideos.some(
    ({ id, publishedAt }) => !shownIds.has(id) && Date.parse(publishedAt) >= newestShownMs,
  );
}
