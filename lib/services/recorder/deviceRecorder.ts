import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Paths } from 'expo-file-system';

import { logFailure } from '@/lib/logging';
import { convertDecibelsToLevel } from '@/lib/recordings/levels';
import { moveToRecordingDirectory } from '@/lib/services/recordingFiles/deviceRecordingFiles';
import { waitForTimeout } from '@/lib/waitForTimeout';

import type { Recorder, RecordingRequest, RecordingResult } from './recorder';

const POLL_INTERVAL_MS = 100;
/** Android writes no valid file when it is stopped just after the start. */
const MIN_DURATION_MS = 400;
/** Thirty seconds take about 0.5 MB; the rest leaves the database room for the row. */
const MIN_FREE_BYTES = 5_000_000;
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};

function isDiskFull(): boolean {
  return Paths.availableDiskSpace < MIN_FREE_BYTES;
}

/** Returns the recorded duration, which the library resets to zero once the recorder stops. */
async function pollUntilStopped(
  recorder: AudioRecorder,
  { maxDurationMs, stopSignal, onProgress }: RecordingRequest,
): Promise<number> {
  let durationMs = 0;
  while (!stopSignal.aborted && durationMs < maxDurationMs) {
    await waitForTimeout(POLL_INTERVAL_MS, stopSignal);
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    durationMs = Math.min(maxDurationMs, Math.max(durationMs, durationMillis));
    // A call pauses the recorder and sends no event.
    if (!isRecording) break;
    onProgress({ durationMs, level: convertDecibelsToLevel(metering) });
  }
  return durationMs;
}

async function recordToFile(request: RecordingRequest): Promise<RecordingResult> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  const encoderErrors: (string | null)[] = [];
  const subscription = recorder.addListener('recordingStatusUpdate', ({ hasError, error }) => {
    if (hasError) encoderErrors.push(error);
  });
  try {
    // Only this call applies the options of the platform, and makes iOS create a new file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const { uri } = recorder;
    recorder.record({ forDuration: request.maxDurationMs / 1000 });
    const durationMs = await pollUntilStopped(recorder, request);
    await recorder.stop();

    const isTooShort = durationMs < MIN_DURATION_MS;
    if (isTooShort && request.stopSignal.aborted) return { outcome: 'cancelled' };
    if (isTooShort || uri === null || encoderErrors.length > 0) {
      throw new Error(`no audio was written: durationMs=${durationMs}, errors=${encoderErrors}`);
    }
    return { outcome: 'recorded', fileUri: await moveToRecordingDirectory(uri), durationMs };
  } finally {
    subscription.remove();
    recorder.release();
  }
}

export const deviceRecorder: Recorder = {
  async recordAudio(request) {
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) return { outcome: 'denied' };
      if (isDiskFull()) return { outcome: 'diskFull' };
      if (request.stopSignal.aborted) return { outcome: 'cancelled' };
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      return await recordToFile(request);
    } catch (error) {
      logFailure('recording audio')(error);
      return { outcome: isDiskFull() ? 'diskFull' : 'failed' };
    } finally {
      // iOS plays quietly for as long as the audio session allows recording.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(
        logFailure('restoring the audio mode'),
      );
    }
  },
};
