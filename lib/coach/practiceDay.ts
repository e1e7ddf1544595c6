import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import * as v from 'valibot';

import { localDateSchema, wholeNumberSchema } from '@/lib/fieldSchemas';
import { formatLocalDate } from '@/lib/localDate';

import type { LocalDay } from './streak';

const DAYS_PER_WEEK = 7;

/** What the learner practised on one local calendar day. */
export const practiceDaySchema = v.object({
  localDate: localDateSchema,
  utcOffsetMinutes: v.pipe(v.number(), v.safeInteger()),
  /** Answers in the games. */
  wordCount: wholeNumberSchema,
  /** Attempts in the drills and listening tests. */
  lineCount: wholeNumberSchema,
});

export type PracticeDay = v.InferOutput<typeof practiceDaySchema>;
export type DayTotal = Pick<PracticeDay, 'localDate' | 'lineCount'>;

export function getLocalDay(instant: Date): LocalDay {
  return { localDate: formatLocalDate(instant), utcOffsetMinutes: -instant.getTimezoneOffset() };
}

/** Returns the seven days that end with `today`, oldest first. */
export function listWeekTotals(practiceDays: readonly PracticeDay[], today: string): DayTotal[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const localDate = formatLocalDate(subDays(parseISO(today), DAYS_PER_WEEK - 1 - index));
    return {
      localDate,
      lineCount: practiceDays.find((day) => day.localDate === localDate)?.lineCount ?? 0,
    };
  });
}
