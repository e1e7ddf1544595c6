/** The audio files of recordings. Every `fileUri` is relative to the document directory. */
export interface RecordingFiles {
  listFiles: () => Promise<string[]>;
  hasFile: (fileUri: string) => Promise<boolean>;
  /** Does nothing if the file is missing. */
  deleteFile: (fileUri: string) => Promise<void>;
  /** Resolves at the end of the audio or when `stopSignal` aborts, and rejects if it cannot play. */
  playFile: (fileUri: string, stopSignal: AbortSignal) => Promise<void>;
}
