import { findDailyPlan, findVideoToStudy, saveDailyPlan } from '@/lib/database/dailyPlans';
import type { SqlExecutor } from '@/lib/database/database';
import { getWordCounts } from '@/lib/database/myWords';
import { findCachedVideo } from '@/lib/database/videos';
import { logFailure } from '@/lib/logging';

import { buildDailyPlan, type DailyPlan } from './dailyPlan';
import { getDaysToExam, type StudyGoal } from './studyGoal';

async function hasPlayableVideo(executor: SqlExecutor, { video }: DailyPlan): Promise<boolean> {
  const cachedVideo = video && (await findCachedVideo(executor, video.id));
  return cachedVideo?.isUnavailable === false;
}

/** A plan stays as it is for the day, unless the goal changes or its video cannot play. */
export async function loadDailyPlan(
  executor: SqlExecutor,
  goal: StudyGoal,
  today: string,
): Promise<DailyPlan> {
  const key = JSON.stringify([today, goal]);
  const storedPlan = await findDailyPlan(executor, key);
  if (storedPlan && (await hasPlayableVideo(executor, storedPlan))) return storedPlan;

  const plan = buildDailyPlan({
    dailyMinutes: goal.dailyMinutes,
    daysToExam: getDaysToExam(goal.examDate, today),
    dueWordCount: (await getWordCounts(executor, today)).due,
    video: await findVideoToStudy(executor, goal.targetBand),
  });
  await saveDailyPlan(executor, key, plan).catch(logFailure('saving the daily plan'));
  return plan;
}
