import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { fsrs, Rating } from 'ts-fsrs';

import type { GameKind } from '@/lib/games/gameKinds';
import { formatLocalDate } from '@/lib/localDate';

import type { MyWord } from './myWord';

const MASTERY_STREAK = 2;
const MAX_INTERVAL_DAYS = 365;

const scheduler = fsrs({ maximum_interval: MAX_INTERVAL_DAYS });

export interface WordAnswer {
  gameKind: GameKind;
  isCorrect: boolean;
  answeredAt: Date;
}

type BoxState = Pick<MyWord, 'box' | 'correctStreak'>;
type ReviewState = Pick<MyWord, 'stability' | 'difficulty' | 'dueDate'>;

function getNextBoxState({ box, correctStreak }: MyWord, answer: WordAnswer): BoxState {
  if (answer.gameKind === 'complete') return { box, correctStreak };
  if (!answer.isCorrect) return { box: 'learning', correctStreak: 0 };
  if (box === 'learning') return { box: 'reviewing', correctStreak: 0 };
  const nextStreak = correctStreak + 1;
  return { box: nextStreak >= MASTERY_STREAK ? 'mastered' : box, correctStreak: nextStreak };
}

function getNextReviewState(
  { stability, difficulty, lastSeenAt }: MyWord,
  { isCorrect, answeredAt }: WordAnswer,
): ReviewState {
  // FSRS rejects a negative interval, which occurs when the phone's clock is set back.
  const elapsedDays = Math.max(0, differenceInCalendarDays(answeredAt, lastSeenAt));
  const memoryState = scheduler.next_state(
    stability === null || difficulty === null ? null : { stability, difficulty },
    elapsedDays,
    isCorrect ? Rating.Good : Rating.Again,
  );
  // A missed word stays due until it is answered correctly.
  const intervalDays = isCorrect ? scheduler.next_interval(memoryState.stability, elapsedDays) : 0;
  return { ...memoryState, dueDate: formatLocalDate(addDays(answeredAt, intervalDays)) };
}

/** Returns the word with its next box and due date. The two change independently. */
export function applyAnswer(word: MyWord, answer: WordAnswer): MyWord {
  const answeredAt = answer.answeredAt.toISOString();
  return {
    ...word,
    ...getNextBoxState(word, answer),
    ...getNextReviewState(word, answer),
    lastSeenAt: answeredAt,
    updatedAt: answeredAt,
  };
}
