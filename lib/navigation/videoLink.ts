import type { PlayerParams } from './routes';

const VIDEO_PATH_PATTERN = /^\/?video\/([\w-]{11})\/?(?:\?([^#]*))?(?:#.*)?$/;
const SECONDS_PATTERN = /^\d{1,6}(\.\d+)?s?$/;

/** Parses the path of `clipband://video/ID?t=SECONDS`. A malformed time is ignored. */
export function parseVideoLink(path: string): PlayerParams | null {
  const [, videoId, query] = VIDEO_PATH_PATTERN.exec(path) ?? [];
  if (!videoId) return null;
  const seconds = new URLSearchParams(query).get('t') ?? '';
  return SECONDS_PATTERN.test(seconds)
    ? { videoId, startMs: Math.round(parseFloat(seconds) * 1000) }
    : { videoId };
}
