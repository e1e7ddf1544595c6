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

type LineFinder = (reference: LineReference) => SubtitleLine | undefined;

/** The finder returns the nearest line with the same text, or else the reworded line at that time. */
export function createLineFinder(lines: readonly SubtitleLine[]): LineFinder {
  const linesByText = new Map<string, SubtitleLine[]>();
  for (const line of lines) {
    const linesWithText = linesByText.get(line.text) ?? [];
    linesWithText.push(line);
    linesByText.set(line.text, linesWithText);
  }

  return ({ lineStartMs, lineText }) => {
    const getDistanceMs = ({ startMs }: SubtitleLine): number => Math.abs(startMs - lineStartMs);
    const candidates =
      linesByText.get(lineText) ??
      lines.filter((line) => getDistanceMs(line) <= MAX_START_SHIFT_MS);
    return [...candidates].sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
  };
}
