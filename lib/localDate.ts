import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the phone's calendar day at an instant, as `yyyy-MM-dd`. */
export function formatLocalDate(instant: Date | string): string {
  return formatISO(instant, { representation: 'date' });
}

export function countDaysBetween(earlierLocalDate: string, laterLocalDate: string): number {
  return differenceInCalendarDays(parseISO(laterLocalDate), parseISO(earlierLocalDate));
}
