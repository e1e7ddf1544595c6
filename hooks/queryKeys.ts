/** Prefix of the requests that a catalogue refresh repeats. */
export const SERVER_QUERY_KEY = 'server';
/** Prefix of the queries on the `videos` table, which a sync changes. */
export const CACHED_VIDEOS_QUERY_KEY = 'cachedVideos';
export const MY_WORDS_QUERY_KEY = 'myWords';
export const NOTES_QUERY_KEY = 'notes';
export const RECORDINGS_QUERY_KEY = 'recordings';
export const DRILL_RESULTS_QUERY_KEY = 'drillResults';
export const WATCH_HISTORY_QUERY_KEY = 'watchHistory';
