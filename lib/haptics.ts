import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logFailure } from './logging';

export function playAnswerHaptic(isCorrect: boolean): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  notificationAsync(isCorrect ? Success : Failure).catch(logFailure('playing a haptic'));
}
