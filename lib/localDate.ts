import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** Returns the phone's calendar day at an instant, as `yyyy-MM-dd`. */
export function formatLocalDate(instant: Date | string): string {
  return formatISO(instant, { representation: 'date' });
}

export function countDaysBetween(earlierLocalDate: string, laterLocalDate: string): number {
  // A date without a time is parsed as UTC, where every day has the same length.
  return (Date.parse(laterLocalDate) - Date.parse(earlierLocalDate)) / millisecondsInDay;
}
