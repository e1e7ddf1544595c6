import type { SubtitleLine } from '@/lib/api/types';
import { padRange } from '@/lib/playback/timeline';
import { type RandomSource, shuffleItems } from '@/lib/random';

import { type GapCandidate, listGapCandidates, revealsAnswer } from './gapCandidates';
import { type ListeningTest, QUESTION_COUNT } from './listeningTest';

const MAX_PASSAGE_DURATION_MS = 300_000;
const WINDOW_STEP_MS = 60_000;
/** The time to type between two answers. The first value that the speech allows applies. */
const TYPING_INTERVALS_MS = [20_000, 14_000, 10_000, 7000, 5000];

interface GapSequence {
  gaps: GapCandidate[];
  score: number;
  lastSpokenAtMs: number;
}

/** Lists overlapping runs of lines, each as long as a passage may be. */
function listLineWindows(lines: readonly SubtitleLine[]): SubtitleLine[][] {
  const lineWindows: SubtitleLine[][] = [];
  let nextStartMs = 0;
  for (const [index, line] of lines.entries()) {
    if (line.startMs < nextStartMs) continue;
    const maxEndMs = padRange(line, Infinity).startMs + MAX_PASSAGE_DURATION_MS;
    const endIndex = lines.findIndex((other) => padRange(other, Infinity).endMs > maxEndMs);
    if (endIndex === -1) return [...lineWindows, lines.slice(index)];
    lineWindows.push(lines.slice(index, endIndex));
    nextStartMs = line.startMs + WINDOW_STEP_MS;
  }
  return lineWindows;
}

/** Adds one question per pass, and keeps the best sequence that ends in each candidate. */
function selectGaps(candidates: GapCandidate[], intervalMs: number): GapCandidate[] | undefined {
  let sequences: GapSequence[] = [{ gaps: [], score: 0, lastSpokenAtMs: -Infinity }];

  function extendBestSequence(gap: GapCandidate): GapSequence | [] {
    const best = sequences.find(
      ({ gaps, lastSpokenAtMs }) =>
        gap.spokenAtMs - lastSpokenAtMs >= intervalMs &&
        !gaps.some((other) => revealsAnswer(gap, other)),
    );
    if (!best) return [];
    return {
      gaps: [...best.gaps, gap],
      score: best.score + gap.score,
      lastSpokenAtMs: gap.spokenAtMs,
    };
  }

  for (let gapCount = 0; gapCount < QUESTION_COUNT; gapCount += 1) {
    sequences = candidates
      .flatMap(extendBestSequence)
      .sort((first, second) => second.score - first.score);
  }
  return sequences[0]?.gaps;
}

/** `random` varies the gaps between tests, but never decides whether a video has a test. */
function selectVariedGaps(candidates: GapCandidate[], random: RandomSource): GapCandidate[] {
  const variedCandidates = candidates.map((gap) => ({ ...gap, score: gap.score + random() }));
  for (const intervalMs of TYPING_INTERVALS_MS) {
    const gaps = selectGaps(candidates, intervalMs);
    if (gaps) return selectGaps(variedCandidates, intervalMs) ?? gaps;
  }
  return [];
}

function buildWindowTest(lines: SubtitleLine[], random: RandomSource): ListeningTest | null {
  const gaps = selectVariedGaps(lines.flatMap(listGapCandidates), random);
  const [firstLine, lastLine] = [gaps[0]?.line, gaps.at(-1)?.line];
  if (!firstLine || !lastLine) return null;
  // One line of lead-in lets the learner adjust to the voice.
  const { startMs } = lines[lines.indexOf(firstLine) - 1] ?? firstLine;
  return {
    passage: { startMs, endMs: lastLine.endMs },
    questions: gaps.map(({ line, blank }) => ({ line, blank })),
  };
}

/** Builds a test on a random part of a video. Returns null when no part has enough speech. */
export function buildListeningTest(
  lines: readonly SubtitleLine[],
  random: RandomSource,
): ListeningTest | null {
  for (const lineWindow of shuffleItems(listLineWindows(lines), random)) {
    const test = buildWindowTest(lineWindow, random);
    if (test) return test;
  }
  return null;
}
