import type { SubtitleLine } from '@/lib/api/types';

/** The start time and the text identify the line after corrected subtitles renumber it. */
export interface LineReference {
  videoId: string;
  lineIndex: number;
  lineStartMs: number;
  lineText: string;
}

export function buildLineReference({ videoId, index, startMs, text }: SubtitleLine): LineReference {
  return { videoId, lineIndex: index, lineStartMs: startMs, lineText: text };
}
