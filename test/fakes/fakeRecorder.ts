import type { Recorder, RecordingRequest, RecordingResult } from '@/lib/services/recorder/recorder';
import { waitForTimeout } from '@/lib/waitForTimeout';

import type { FakeRecordingFiles } from './fakeRecordingFiles';

const PROGRESS_INTERVAL_MS = 100;
const INTERRUPTION_TIME_MS = 2000;

/** Syllables inside slower phrases. */
function getSpeechLevel(timeMs: number): number {
  return 0.1 + 0.9 * Math.abs(Math.sin(timeMs / 130) * Math.cos(timeMs / 710));
}

export class FakeRecorder implements Recorder {
  /** `interrupted` imitates a call that arrives after two seconds. */
  outcome: RecordingResult['outcome'] | 'interrupted' = 'recorded';

  constructor(private readonly files: FakeRecordingFiles) {}

  async recordAudio({
    maxDurationMs,
    stopSignal,
    onProgress,
  }: RecordingRequest): Promise<RecordingResult> {
    const { outcome } = this;
    if (outcome !== 'recorded' && outcome !== 'interrupted') return { outcome };

    const limitMs = outcome === 'interrupted' ? INTERRUPTION_TIME_MS : maxDurationMs;
    const startMs = Date.now();
    let durationMs = 0;
    while (!stopSignal.aborted && durationMs < limitMs) {
      await waitForTimeout(PROGRESS_INTERVAL_MS, stopSignal);
      durationMs = Math.min(limitMs, Date.now() - startMs);
      onProgress({ durationMs, level: getSpeechLevel(durationMs) });
    }
    return { outcome: 'recorded', fileUri: await this.files.createFile(durationMs), durationMs };
  }
}
