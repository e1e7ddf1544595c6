import { AccessibilityInfo } from 'react-native';

import { playAnswerHaptic } from '@/lib/haptics';

/** Reports an answer's outcome by a haptic and to screen readers. */
export function announceAnswer(isCorrect: boolean, correction: string): void {
  playAnswerHaptic(isCorrect);
  AccessibilityInfo.announceForAccessibility(isCorrect ? 'Correct' : correction);
}
