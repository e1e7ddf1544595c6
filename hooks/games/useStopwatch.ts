import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';

const TICK_MS = 1000;

/** Returns the milliseconds for which `isRunning` has been true while the screen was visible. */
export function useStopwatch(isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isCounting = isRunning && isFocused && isInForeground;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setElapsedMs((previousMs) => previousMs + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  return elapsedMs;
}
