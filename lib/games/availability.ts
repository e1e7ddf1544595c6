import { formatCount } from '@/lib/text/format';
import type { WordCounts } from '@/lib/vocabulary/wordCounts';

import type { GameKind } from './gameKinds';
import { QUIZ_OPTION_COUNT } from './quiz';
import { MAX_LETTER_COUNT, MIN_LETTER_COUNT } from './spelling';

const MIN_WORD_COUNTS: Record<GameKind, number> = { flashcards: 1, complete: 1, match: 5, quiz: 5 };

/** Returns what the learner must do to enable a game, or null when it is enabled. */
export function getDisabledHint(kind: GameKind, counts: WordCounts): string | null {
  const missingWordCount = MIN_WORD_COUNTS[kind] - counts.total;
  if (missingWordCount > 0)
    return `Save ${formatCount(missingWordCount, counts.total === 0 ? 'word' : 'more word')}`;
  if (kind === 'complete' && counts.spellable === 0)
    return `Save a word of ${MIN_LETTER_COUNT}–${MAX_LETTER_COUNT} letters`;
  if (kind === 'quiz' && counts.distinctMeanings < QUIZ_OPTION_COUNT)
    return `Needs ${QUIZ_OPTION_COUNT} different meanings`;
  return null;
}
