export interface RecognitionRequest {
  /** The line that the learner is reading aloud. */
  lineText: string;
  /** Aborts when the learner releases the button. What was said until then is the result. */
  stopSignal: AbortSignal;
  /** Receives the whole text so far. */
  onText: (text: string) => void;
}

/** `cancelled` means that the button was released before the microphone opened. */
export type RecognitionFailure =
  'noSpeech' | 'denied' | 'unavailable' | 'networkError' | 'failed' | 'cancelled';

export type RecognitionResult =
  { outcome: 'recognized'; text: string } | { outcome: RecognitionFailure };

export interface Recognizer {
  /** Asks for permission, and listens until `stopSignal` aborts. It never rejects. */
  recognizeSpeech: (request: RecognitionRequest) => Promise<RecognitionResult>;
}
