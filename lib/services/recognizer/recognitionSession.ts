import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as SpeechModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { RecognitionRequest } from './recognizer';

/** Some recognizers never send `end` after `stop()`. */
const END_TIMEOUT_MS = 3000;

interface SessionResult {
  text: string;
  errorCode?: ExpoSpeechRecognitionErrorCode;
}

export function joinTranscripts(first: string, second: string): string {
  return `${first} ${second.trim()}`.trim();
}

/** Runs the native recognizer from `start()` to `end`, which can come before `stopSignal` aborts. */
export async function runRecognitionSession(
  options: ExpoSpeechRecognitionOptions,
  { stopSignal, onText }: Pick<RecognitionRequest, 'stopSignal' | 'onText'>,
): Promise<SessionResult> {
  const result: SessionResult = { text: '' };
  let finalText = '';
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    // Each final result is a new segment, and an interim result replaces the previous interim one.
    SpeechModule.addListener('result', ({ results: [best], isFinal }) => {
      if (!best?.transcript.trim()) return;
      result.text = joinTranscripts(finalText, best.transcript);
      if (isFinal) finalText = result.text;
      onText(result.text);
    }),
    SpeechModule.addListener('error', ({ error }) => {
      if (error !== 'aborted') result.errorCode ??= error;
    }),
  ];

  try {
    await new Promise<void>((resolve) => {
      function stopSession(): void {
        endTimer = setTimeout(() => {
          SpeechModule.abort();
          resolve();
        }, END_TIMEOUT_MS);
        SpeechModule.stop();
      }
      stopSignal.addEventListener('abort', stopSession);
      subscriptions.push(
        { remove: () => stopSignal.removeEventListener('abort', stopSession) },
        SpeechModule.addListener('end', () => resolve()),
      );
      SpeechModule.start(options);
    });
    return result;
  } finally {
    clearTimeout(endTimer);
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
