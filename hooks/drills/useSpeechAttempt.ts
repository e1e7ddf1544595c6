import { useState } from 'react';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useServices } from '@/hooks/useServices';
import type { SubtitleLine } from '@/lib/api/types';
import type { DrillScore } from '@/lib/drills/drillResult';
import { scoreSpeech, type SpeechScore } from '@/lib/drills/scoreSpeech';
import type { RecognitionFailure } from '@/lib/services/recognizer/recognizer';

import { useStoppableTask } from './useStoppableTask';
import { useSubmitScore } from './useSubmitScore';

export type SpeechAttempt =
  | { status: 'idle' }
  | { status: 'listening'; text: string }
  | { status: 'scored'; score: SpeechScore }
  | { status: 'failed'; failure: RecognitionFailure };

export function useSpeechAttempt(
  line: SubtitleLine,
  onScore: (score: DrillScore) => void,
): { attempt: SpeechAttempt; startListening: () => void; stopListening: () => void } {
  const { recognizer } = useServices();
  const { controller } = usePlayerSession();
  const { isRunning, runTask, stopTask } = useStoppableTask();
  const submitScore = useSubmitScore(line);
  const [attempt, setAttempt] = useState<SpeechAttempt>({ status: 'idle' });

  async function runAttempt(stopSignal: AbortSignal): Promise<void> {
    controller.pauseVideo();
    setAttempt({ status: 'listening', text: '' });
    const result = await recognizer.recognizeSpeech({
      lineText: line.text,
      stopSignal,
      onText: (text) => setAttempt({ status: 'listening', text }),
    });
    if (result.outcome !== 'recognized') {
      return setAttempt({ status: 'failed', failure: result.outcome });
    }

    const score = scoreSpeech(line.text, result.text);
    const { matchedCount: correct, totalCount: total } = score;
    const drillScore: DrillScore = { type: 'speak', correct, total, errorTypes: [] };
    setAttempt({ status: 'scored', score });
    submitScore(drillScore);
    onScore(drillScore);
  }

  function startListening(): void {
    // The recognizer is busy until it has delivered the previous attempt's final result.
    if (!isRunning) runTask(runAttempt);
  }

  return { attempt, startListening, stopListening: stopTask };
}
