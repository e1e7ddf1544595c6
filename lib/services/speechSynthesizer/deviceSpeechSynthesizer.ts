import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from './speechSynthesizer';

export const deviceSpeechSynthesizer: SpeechSynthesizer = {
  async speakText(text) {
    await Speech.stop();
    await new Promise<void>((resolve, reject) => {
      Speech.speak(text, {
        language: 'en-GB',
        rate: 0.9,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
