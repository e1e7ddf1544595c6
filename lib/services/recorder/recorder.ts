export interface RecordingProgress {
  durationMs: number;
  /** The microphone's level, from 0 to 1. */
  level: number;
}

export interface RecordingRequest {
  maxDurationMs: number;
  stopSignal: AbortSignal;
  onProgress: (progress: RecordingProgress) => void;
}

/** `cancelled` means that the recording was stopped before it held any audio. */
export type RecordingFailure = 'denied' | 'diskFull' | 'failed' | 'cancelled';

export type RecordingResult =
  { outcome: 'recorded'; fileUri: string; durationMs: number } | { outcome: RecordingFailure };

export interface Recorder {
  /**
   * Asks for permission, and records into a file of `RecordingFiles` until `stopSignal` aborts,
   * `maxDurationMs` passes or a call interrupts. It never rejects.
   */
  recordAudio: (request: RecordingRequest) => Promise<RecordingResult>;
}
