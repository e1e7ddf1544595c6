import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui';
import { useStopwatch } from '@/hooks/games/useStopwatch';
import { formatDuration } from '@/lib/text/format';

import { TestStatusBar } from './TestStatusBar';

const READING_TIME_MS = 60_000;

interface Props {
  /** The countdown waits while this is false. */
  canPlay: boolean;
  onEnd: () => void;
}

export function ReadingCountdown({ canPlay, onEnd }: Props): ReactNode {
  const elapsedMs = Math.min(useStopwatch(canPlay), READING_TIME_MS);
  const hasEnded = elapsedMs === READING_TIME_MS;
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  return (
    <TestStatusBar
      status={`Reading time ${formatDuration(READING_TIME_MS - elapsedMs)}`}
      fraction={elapsedMs / READING_TIME_MS}
    >
      <Button label="Start now" disabled={!canPlay} onPress={onEnd} />
    </TestStatusBar>
  );
}
