import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { DRILL_RESULTS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { SubtitleLine } from '@/lib/api/types';
import { saveDrillResults } from '@/lib/database/drillResults';
import type { DrillScore } from '@/lib/drills/drillResult';
import { buildLineReference } from '@/lib/drills/lineReference';
import { playAnswerHaptic } from '@/lib/haptics';

/** Signals a score by touch and to screen readers. */
export function announceScore({ correct, total }: DrillScore): void {
  playAnswerHaptic(correct === total);
  AccessibilityInfo.announceForAccessibility(`${correct} of ${total} correct`);
}

/** Returns a function that saves an attempt and announces its score. */
export function useSubmitScore(
  line: SubtitleLine,
): (score: DrillScore, missedAnswers?: string[]) => void {
  const { mutate: saveResults } = useDatabaseMutation(DRILL_RESULTS_QUERY_KEY, saveDrillResults);
  return (score, missedAnswers) => {
    const at = new Date().toISOString();
    saveResults([{ id: randomUUID(), ...buildLineReference(line), ...score, missedAnswers, at }]);
    announceScore(score);
  };
}
