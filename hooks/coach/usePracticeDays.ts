import { parseISO } from 'date-fns/parseISO';

import { useFocusedQuery } from '@/hooks/useFocusedQuery';
import { useLocalDate } from '@/hooks/useLocalDate';
import { getLocalDay, type PracticeDay } from '@/lib/coach/practiceDay';
import { countStreakDays } from '@/lib/coach/streak';
import { listPracticeDays } from '@/lib/database/practiceDays';

export function usePracticeDays(): PracticeDay[] {
  return useFocusedQuery(['practiceDays'], listPracticeDays).data ?? [];
}

export function useStreakDayCount(): number {
  return countStreakDays(usePracticeDays(), getLocalDay(parseISO(useLocalDate())));
}
