export interface SpeechSynthesizer {
  /** Replaces any current speech. Resolves when the speech ends, and rejects if it fails. */
  speakText: (text: string) => Promise<void>;
}
