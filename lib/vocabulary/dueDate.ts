import { countDaysBetween } from '@/lib/localDate';

/** Both parameters are local calendar days, as `yyyy-MM-dd`. */
export function formatDueDate(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return 'Due today';
  return dayCount === 1 ? 'Due tomorrow' : `Due in ${dayCount} days`;
}
