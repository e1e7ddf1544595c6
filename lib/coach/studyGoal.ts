import { countDaysBetween } from '@/lib/localDate';
import type { Settings } from '@/lib/settings/settings';
import { formatCount } from '@/lib/text/format';

export type StudyGoal = Pick<Settings, 'targetBand' | 'examDate' | 'dailyMinutes'>;

/** Returns null when no exam lies ahead. */
export function getDaysToExam(examDate: string | null, today: string): number | null {
  return examDate === null || examDate < today ? null : countDaysBetween(today, examDate);
}

export function formatExamCountdown(daysToExam: number): string {
  return daysToExam === 0 ? 'Your exam is today' : `${formatCount(daysToExam, 'day')} to your exam`;
}
