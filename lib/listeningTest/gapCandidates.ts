import type { SubtitleLine } from '@/lib/api/types';
import { type Blank, listBlankCandidates } from '@/lib/drills/blanks';
import { listBaseForms } from '@/lib/drills/inflection';
import { findNumberSpans } from '@/lib/drills/numbers/numberSpans';
import { splitTerms } from '@/lib/drills/terms';
import { isFunctionWord } from '@/lib/drills/wordClasses';
import { splitWords, tokenizeText } from '@/lib/text/tokenize';

import { scoreGap } from './gapScore';
import type { TestQuestion } from './listeningTest';

/** A shorter line is too hard to recognize when it is spoken. */
const MIN_VISIBLE_WORD_COUNT = 3;
const MAX_CANDIDATES_PER_LINE = 4;
const SENTENCE_PATTERN = /^\P{Ll}.*[.!?]["”]?$/u;
const SENTENCE_BONUS = 1;
const HESITATION_PATTERN = /\b(um|uh|er)\b/i;
const HESITATION_PENALTY = 2;

export interface GapCandidate extends TestQuestion {
  score: number;
  /** When the answer has been spoken, estimated from its position in the line. */
  spokenAtMs: number;
  answerKeys: string[];
  lineKeys: ReadonlySet<string>;
}

/** Texts share a key when one gives the other away: `colours` and `color`, `£15` and `fifteen`. */
function listComparisonKeys({ expectedText }: Blank): string[] {
  const terms = splitWords(expectedText).flatMap(splitTerms);
  // The joined terms of `add-on` match `addon`.
  const wordKeys = [...new Set([...terms, terms.join('')])]
    .filter((term) => !isFunctionWord(term))
    .flatMap((term) => listBaseForms(term.replace(/'s$/, '')));
  const numberSpans = terms.flatMap((_, index) => findNumberSpans(terms, index));
  return [...wordKeys, ...numberSpans.flatMap(({ forms }) => forms)];
}

function scoreLine(text: string): number {
  if (HESITATION_PATTERN.test(text)) return -HESITATION_PENALTY;
  return SENTENCE_PATTERN.test(text) ? SENTENCE_BONUS : 0;
}

/** Lists a line's best gaps. */
export function listGapCandidates(line: SubtitleLine): GapCandidate[] {
  const tokens = tokenizeText(line.text);
  const gaps = listBlankCandidates(line.text).map((blank) => ({
    blank,
    score: scoreGap(blank, tokens),
    answerKeys: listComparisonKeys(blank),
  }));
  const lineKeys = new Set(gaps.flatMap(({ answerKeys }) => answerKeys));

  return gaps
    .filter(({ score }) => score > 0)
    .filter(
      ({ blank }) => tokens.length - (blank.endIndex - blank.startIndex) >= MIN_VISIBLE_WORD_COUNT,
    )
    .filter((gap) =>
      gaps.every(
        (other) => other === gap || !other.answerKeys.some((key) => gap.answerKeys.includes(key)),
      ),
    )
    .map((gap) => ({
      ...gap,
      line,
      lineKeys,
      score: gap.score + scoreLine(line.text),
      spokenAtMs: line.startMs + ((line.endMs - line.startMs) * gap.blank.endIndex) / tokens.length,
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATES_PER_LINE);
}

/** True when either gap's line shows the other's answer, as two gaps in one line do. */
export function revealsAnswer(first: GapCandidate, second: GapCandidate): boolean {
  return (
    first.answerKeys.some((key) => second.lineKeys.has(key)) ||
    second.answerKeys.some((key) => first.lineKeys.has(key))
  );
}
