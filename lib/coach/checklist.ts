import type { DailyPlan, PlanItem, PlanItemKind } from './dailyPlan';

export interface DayActivity {
  wordCount: number;
  lineCount: number;
  savedWordCount: number;
  /** Of the plan's video. */
  watchedFraction: number;
}

export interface ChecklistItem extends PlanItem {
  /** From 0 to 1. */
  completedFraction: number;
}

export function buildChecklist(
  { items, video }: DailyPlan,
  activity: DayActivity,
): ChecklistItem[] {
  const completedAmounts: Record<PlanItemKind, number> = {
    review: activity.wordCount,
    watch: video ? video.durationSec * (activity.watchedFraction - video.watchedFraction) : 0,
    newWords: activity.savedWordCount,
    drill: activity.lineCount,
  };
  return items.map((item) => ({
    ...item,
    completedFraction: Math.min(1, Math.max(0, completedAmounts[item.kind] / item.targetAmount)),
  }));
}

export function isItemDone(item: ChecklistItem): boolean {
  return item.completedFraction === 1;
}
