import type { SubtitleLine } from '@/lib/api/types';
import type { CachedVideo } from '@/lib/database/videos';
import { type BlankCandidate, selectBlanks } from '@/lib/drills/blanks';
import type { DrillResult } from '@/lib/drills/drillResult';
import { countErrorTypes, type ErrorType } from '@/lib/drills/errorTypes';
import { createLineFinder } from '@/lib/drills/lineReference';
import { type RandomSource, shuffleItems } from '@/lib/random';
import { splitWords } from '@/lib/text/tokenize';

export const SET_SIZE = 10;
/** A set that is full of missed lines still gets this many unseen ones. */
const MIN_UNSEEN_COUNT = 2;
const MIN_UNSEEN_WORD_COUNT = 4;
/** Any word can be missed or misheard, so no blank gives particular practice in these. */
const GENERAL_ERROR_TYPES: readonly ErrorType[] = ['omission', 'substitution'];

export interface LineSource {
  video: CachedVideo;
  lines: SubtitleLine[];
  /** The latest Listen result of each practised line. */
  attempts: DrillResult[];
}

export interface MistakeItem {
  source: LineSource;
  line: SubtitleLine;
  blanks: BlankCandidate[];
  /** False for an unseen line. */
  wasMissed: boolean;
}

export interface SelectionOptions {
  recentErrorTypes: readonly ErrorType[];
  /** Lines missed from this instant on wait for a later set. */
  missedBefore: Date;
  random: RandomSource;
}

interface MissedLine extends DrillResult {
  source: LineSource;
  line: SubtitleLine;
}

function compareAttemptTimes(first: DrillResult, second: DrillResult): number {
  // UTC timestamps compare as text, which is much faster than parsing them.
  if (first.at === second.at) return 0;
  return first.at < second.at ? -1 : 1;
}

function findTargetErrorType(errorTypes: readonly ErrorType[]): ErrorType | undefined {
  return countErrorTypes(errorTypes).find(
    ({ errorType }) => !GENERAL_ERROR_TYPES.includes(errorType),
  )?.errorType;
}

export function listMissedLines(source: LineSource, missedBefore: Date): MissedLine[] {
  const findLine = createLineFinder(source.lines);
  // After a correction, attempts with different start times can refer to the same line.
  const latestAttempts = new Map<SubtitleLine, DrillResult>();
  for (const attempt of [...source.attempts].sort(compareAttemptTimes)) {
    const line = findLine(attempt);
    if (line) latestAttempts.set(line, attempt);
  }
  return [...latestAttempts]
    .map(([line, attempt]) => ({ ...attempt, source, line }))
    .filter(({ errorTypes, at }) => errorTypes.length > 0 && new Date(at) < missedBefore);
}

/** Blanks the words that were missed, unless a correction has removed them from the line. */
function buildMissedItem(
  { source, line, missedAnswers = [] }: MissedLine,
  random: RandomSource,
): MistakeItem {
  const missedWords = new Set(missedAnswers.flatMap(splitWords));
  const missedBlanks = selectBlanks(line.text, random, ({ expectedText }) =>
    splitWords(expectedText).some((word) => missedWords.has(word)),
  );
  const blanks = missedBlanks.length > 0 ? missedBlanks : selectBlanks(line.text, random);
  return { source, line, blanks, wasMissed: true };
}

/** Takes all that it can from one source before the next, so that a set loads few videos. */
function selectUnseenItems(
  sources: readonly LineSource[],
  itemCount: number,
  { recentErrorTypes, random }: SelectionOptions,
): MistakeItem[] {
  const errorType = findTargetErrorType(recentErrorTypes);
  const items: MistakeItem[] = [];
  for (const source of sources) {
    const { lines, attempts } = source;
    const seenTexts = new Set(attempts.map(createLineFinder(lines)).map((line) => line?.text));
    for (const line of shuffleItems(lines, random)) {
      if (seenTexts.has(line.text) || splitWords(line.text).length < MIN_UNSEEN_WORD_COUNT)
        continue;
      seenTexts.add(line.text);
      const blanks = selectBlanks(
        line.text,
        random,
        ({ errorTypes }) => errorType === undefined || errorTypes.includes(errorType),
      );
      if (blanks.length > 0) items.push({ source, line, blanks, wasMissed: false });
      if (items.length === itemCount) return items;
    }
  }
  return items;
}

/**
 * Selects the oldest missed lines, then unseen lines that match the most frequent mistake. The
 * result is grouped by video, in the order of `sources`, and is empty without any mistake.
 */
export function selectMistakeSet(
  sources: readonly LineSource[],
  options: SelectionOptions,
): MistakeItem[] {
  const missedItems = sources
    .flatMap((source) => listMissedLines(source, options.missedBefore))
    .sort(compareAttemptTimes)
    .slice(0, SET_SIZE)
    .map((missedLine) => buildMissedItem(missedLine, options.random));
  const unseenCount = Math.max(MIN_UNSEEN_COUNT, SET_SIZE - missedItems.length);
  const unseenItems =
    options.recentErrorTypes.length > 0 ? selectUnseenItems(sources, unseenCount, options) : [];
  return [...missedItems, ...unseenItems].sort(
    (first, second) =>
      sources.indexOf(first.source) - sources.indexOf(second.source) ||
      first.line.index - second.line.index,
  );
}
