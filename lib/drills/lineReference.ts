import type { SubtitleLine } from '@/lib/api/types';

const MAX_START_SHIFT_MS = 1000;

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

/** Finds the nearest line with the same text, or else the reworded line at the same time. */
export function findReferencedLine(
  lines: readonly SubtitleLine[],
  { lineStartMs, lineText }: Pick<LineReference, 'lineStartMs' | 'lineText'>,
): SubtitleLine | undefined {
  function getDistanceMs({ startMs }: SubtitleLine): number {
    return Math.abs(startMs - lineStartMs);
  }

  const linesWithText = lines.filter(({ text }) => text === lineText);
  const candidates =
    linesWithText.length > 0
      ? linesWithText
      : lines.filter((line) => getDistanceMs(line) <= MAX_START_SHIFT_MS);
  return candidates.sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
