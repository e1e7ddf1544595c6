import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalDate } from '@/lib/localDate';

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDate(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
  }

  checkDate();
  // Timers do not run in the background, where the time zone can change too.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The phone's calendar day as `yyyy-MM-dd`. The caller re-renders at midnight. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToDateChange, () => formatLocalDate(new Date()));
}
