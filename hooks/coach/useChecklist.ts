import { parseISO } from 'date-fns/parseISO';
import { useShallow } from 'zustand/shallow';

import { useVideoList } from '@/hooks/catalogue/useVideoList';
import { useWatchedFraction } from '@/hooks/progress/useWatchHistory';
import { useFocusedQuery } from '@/hooks/useFocusedQuery';
import { useLocalDate } from '@/hooks/useLocalDate';
import { buildChecklist, type ChecklistItem } from '@/lib/coach/checklist';
import { loadDailyPlan } from '@/lib/coach/loadDailyPlan';
import { getDaysToExam } from '@/lib/coach/studyGoal';
import { countWordsSavedSince } from '@/lib/database/progress';
import { useSettingsStore } from '@/stores/settingsStore';

import { usePracticeDays } from './usePracticeDays';

export interface Checklist {
  items: ChecklistItem[];
  videoId: string | undefined;
  daysToExam: number | null;
  isLoading: boolean;
}

/** Today's plan, with how much of each item is done. */
export function useChecklist(): Checklist {
  const today = useLocalDate();
  const goal = useSettingsStore(
    useShallow(({ targetBand, examDate, dailyMinutes }) => ({
      targetBand,
      examDate,
      dailyMinutes,
    })),
  );
  // The plan takes its video from the cache, which is empty until the first list arrives.
  const hasVideos = useVideoList({}).videos.length > 0;
  const { data, isPending } = useFocusedQuery(
    ['dailyPlan', today, goal, hasVideos],
    async (database) => ({
      plan: await loadDailyPlan(database, goal, today),
      savedWordCount: await countWordsSavedSince(database, parseISO(today)),
    }),
  );
  const videoId = data?.plan.video?.id;
  const watchedFraction = useWatchedFraction(videoId ?? '');
  const { wordCount = 0, lineCount = 0 } =
    usePracticeDays().find((day) => day.localDate === today) ?? {};

  return {
    items: data
      ? buildChecklist(data.plan, {
          wordCount,
          lineCount,
          savedWordCount: data.savedWordCount,
          watchedFraction,
        })
      : [],
    videoId,
    daysToExam: getDaysToExam(goal.examDate, today),
    isLoading: isPending,
  };
}
