const SECONDS_PER_REVIEW = 15;
const SECONDS_PER_NEW_WORD = 20;
const SECONDS_PER_DRILL_LINE = 40;

/** How a day's time is shared. Drills take what the others leave. The first match applies. */
const PHASES = [
  { maxDaysToExam: 7, reviewShare: 0.5, videoShare: 0.2, newWordShare: 0 },
  { maxDaysToExam: 28, reviewShare: 0.35, videoShare: 0.3, newWordShare: 0.07 },
];
const EARLY_PHASE = { reviewShare: 0.25, videoShare: 0.4, newWordShare: 0.12 };

export interface PlannedVideo {
  id: string;
  durationSec: number;
  /** What the learner had watched when the plan was made. */
  watchedFraction: number;
}

export interface PlanInputs {
  dailyMinutes: number;
  daysToExam: number | null;
  dueWordCount: number;
  video: PlannedVideo | null;
}

export type PlanItemKind = 'review' | 'watch' | 'newWords' | 'drill';

export interface PlanItem {
  kind: PlanItemKind;
  /** Seconds for `watch`; otherwise words or lines. */
  targetAmount: number;
  durationSeconds: number;
}

export interface DailyPlan {
  video: PlannedVideo | null;
  items: PlanItem[];
}

function fitItem(
  kind: PlanItemKind,
  availableSeconds: number,
  secondsPerUnit: number,
  maxAmount = Infinity,
): PlanItem {
  const targetAmount = Math.floor(Math.min(availableSeconds / secondsPerUnit, maxAmount));
  return { kind, targetAmount, durationSeconds: targetAmount * secondsPerUnit };
}

export function getTotalSeconds(items: readonly PlanItem[]): number {
  return items.reduce((sum, item) => sum + item.durationSeconds, 0);
}

/** Plans one day from the present state alone, so that missed days add nothing to it. */
export function buildDailyPlan({
  dailyMinutes,
  daysToExam,
  dueWordCount,
  video,
}: PlanInputs): DailyPlan {
  const totalSeconds = dailyMinutes * 60;
  const phase =
    PHASES.find(({ maxDaysToExam }) => (daysToExam ?? Infinity) <= maxDaysToExam) ?? EARLY_PHASE;

  const items = [
    fitItem('review', totalSeconds * phase.reviewShare, SECONDS_PER_REVIEW, dueWordCount),
  ];
  if (video) {
    const unwatchedSeconds = video.durationSec * (1 - video.watchedFraction);
    items.push(fitItem('watch', totalSeconds * phase.videoShare, 1, unwatchedSeconds));
    items.push(fitItem('newWords', totalSeconds * phase.newWordShare, SECONDS_PER_NEW_WORD));
    items.push(fitItem('drill', totalSeconds - getTotalSeconds(items), SECONDS_PER_DRILL_LINE));
  }
  return { video, items: items.filter((item) => item.targetAmount > 0) };
}
