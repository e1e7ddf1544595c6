import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';

interface StoppableTask {
  isRunning: boolean;
  /** Stops the previous task first. */
  runTask: (task: (stopSignal: AbortSignal) => Promise<void>) => void;
  stopTask: () => void;
}

/** Runs one microphone or playback task, and stops it when the learner leaves the screen or app. */
export function useStoppableTask(): StoppableTask {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const abortControllerRef = useRef<AbortController>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (isFocused && isInForeground) return () => abortControllerRef.current?.abort();
  }, [isFocused, isInForeground]);

  function stopTask(): void {
    abortControllerRef.current?.abort();
  }

  function runTask(task: (stopSignal: AbortSignal) => Promise<void>): void {
    stopTask();
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setIsRunning(true);
    void task(abortController.signal).finally(() => {
      if (abortControllerRef.current === abortController) setIsRunning(false);
    });
  }

  return { isRunning, runTask, stopTask };
}
