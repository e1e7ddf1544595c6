import { countDaysBetween } from '@/lib/localDate';

/** A flight this far east can take up a whole calendar day. */
const MIN_SKIPPING_OFFSET_MINUTES = 6 * 60;

export interface LocalDay {
  localDate: string;
  /** Positive east of Greenwich. */
  utcOffsetMinutes: number;
}

function areConsecutive(earlier: LocalDay, later: LocalDay): boolean {
  const hasFlownEast =
    later.utcOffsetMinutes - earlier.utcOffsetMinutes >= MIN_SKIPPING_OFFSET_MINUTES;
  return countDaysBetween(earlier.localDate, later.localDate) <= (hasFlownEast ? 2 : 1);
}

/** Counts consecutive days of practice, given newest first. Today may still be unpractised. */
export function countStreakDays(practiceDays: readonly LocalDay[], today: LocalDay): number {
  const breakIndex = practiceDays.findIndex(
    (day, index) => !areConsecutive(day, practiceDays[index - 1] ?? today),
  );
  return breakIndex === -1 ? practiceDays.length : breakIndex;
}
