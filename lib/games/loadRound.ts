import type { SqlExecutor } from '@/lib/database/database';
import { getWordCounts, listMyWordsByIds } from '@/lib/database/myWords';
import { listWordsToReview, sampleDistinctMeanings } from '@/lib/database/wordReviews';
import { type RandomSource, shuffleItems } from '@/lib/random';
import type { MyWord } from '@/lib/vocabulary/myWord';

import { getDisabledHint } from './availability';
import type { GameKind } from './gameKinds';
import { buildQuizSequence, QUIZ_OPTION_COUNT, QUIZ_QUESTION_COUNT } from './quiz';
import type { DisabledRound, Round, RoundRequest } from './round';

const MAX_WORD_COUNTS: Record<GameKind, number> = {
  flashcards: 20,
  complete: 10,
  match: 5,
  quiz: QUIZ_QUESTION_COUNT,
};

export async function loadRound(
  executor: SqlExecutor,
  { kind, wordIds }: RoundRequest,
  today: string,
  random: RandomSource,
): Promise<Round | DisabledRound> {
  const disabledHint = getDisabledHint(kind, await getWordCounts(executor, today));
  if (disabledHint !== null) return { disabledHint };

  const words = wordIds
    ? await listMyWordsByIds(executor, wordIds)
    : await listWordsToReview(executor, {
        today,
        limit: MAX_WORD_COUNTS[kind],
        isSpellableOnly: kind === 'complete',
      });
  if (kind !== 'quiz')
    return { kind, words: shuffleDueFirst(words, today, random), distinctMeanings: [] };
  return {
    kind,
    words: buildQuizSequence(words, random),
    distinctMeanings: await sampleDistinctMeanings(
      executor,
      QUIZ_QUESTION_COUNT * QUIZ_OPTION_COUNT,
    ),
  };
}

/** Due words lead, so that a round that is left early has covered them. */
function shuffleDueFirst(words: readonly MyWord[], today: string, random: RandomSource): MyWord[] {
  const shuffledWords = shuffleItems(words, random);
  return [
    ...shuffledWords.filter((word) => word.dueDate <= today),
    ...shuffledWords.filter((word) => word.dueDate > today),
  ];
}
