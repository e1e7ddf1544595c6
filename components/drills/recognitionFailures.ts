import type { RecognitionFailure } from '@/lib/services/recognizer/recognizer';

import type { FailureExplanation } from './MicrophoneFailure';

export const RECOGNITION_FAILURES: Record<RecognitionFailure, FailureExplanation> = {
  denied: {
    icon: 'microphone-slash',
    title: 'Clipband needs to hear you',
    description: 'Allow the microphone and speech recognition to get a score.',
    offersSettings: true,
  },
  noSpeech: {
    icon: 'ear-listen',
    title: "Didn't catch that",
    description: 'Hold the button and speak close to the phone.',
  },
  cancelled: {
    icon: 'hand-pointer',
    title: 'Keep holding the button',
    description: 'Let go when you have said the whole line.',
  },
  unavailable: {
    icon: 'microphone-slash',
    title: "Speech recognition isn't available",
    description:
      "Turn on English dictation or voice typing in your phone's settings, or use Record.",
  },
  networkError: {
    icon: 'wifi',
    title: 'Speech recognition needs a connection',
    description: 'Check your connection and try again. Record works offline.',
  },
  failed: {
    icon: 'triangle-exclamation',
    title: 'Speech recognition stopped',
    description: 'Another app may be using the microphone. Try again.',
  },
};
