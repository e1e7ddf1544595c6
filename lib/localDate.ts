import { formatISO } from 'date-fns/formatISO';

/** Returns the phone's calendar day at an instant, as `yyyy-MM-dd`. */
export function formatLocalDate(instant: Date | string): string {
  return formatISO(instant, { representation: 'date' });
}
