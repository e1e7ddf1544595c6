import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { DRILL_RESULTS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { SubtitleLine } from '@/lib/api/types';
import { saveDrillResults } from '@/lib/database/drillResults';
import type { DrillScore } from '@/lib/drills/drillResult';
import { buildLineReference } from '@/lib/drills/lineReference';
import { playAnswerHaptic } from '@/lib/haptics';

/** Returns a function that saves an attempt, and signals its score by touch and to screen readers. */
export function useSubmitScore(line: SubtitleLine): (score: DrillScore) => void {
  const { mutate: saveResults } = useDatabaseMutation(DRILL_RESULTS_QUERY_KEY, saveDrillResults);
  return (score) => {
    const at = new Date().toISOString();
    saveResults([{ id: randomUUID(), ...buildLineReference(line), ...score, at }]);
    playAnswerHaptic(score.correct === score.total);
    AccessibilityInfo.announceForAccessibility(`${score.correct} of ${score.total} correct`);
  };
}
