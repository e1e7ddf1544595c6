import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as SpeechModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { isName } from '@/lib/drills/wordClasses';
import { logFailure } from '@/lib/logging';
import { tokenizeText } from '@/lib/text/tokenize';
import { waitForTimeout } from '@/lib/waitForTimeout';

import { joinTranscripts, runRecognitionSession } from './recognitionSession';
import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  Recognizer,
} from './recognizer';

const PREFERRED_LOCALE = 'en-GB';
const FALLBACK_LOCALE = 'en-US';
/** Keeps a recognizer that ends at once from being restarted in a busy loop. */
const RESTART_DELAY_MS = 100;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'networkError',
};

function buildOptions(lineText: string): ExpoSpeechRecognitionOptions {
  return {
    lang: PREFERRED_LOCALE,
    continuous: true,
    interimResults: true,
    // Only names are hinted. A hint of the other words would hide their mispronunciation.
    contextualStrings: tokenizeText(lineText)
      .filter((token, index, tokens) => isName(token, tokens[index - 1]))
      .map(({ word }) => word),
    // The default mode, `measurement`, lowers the playback volume.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  };
}

/** Android 12 and older end a session at a pause, so one hold of the button can take several. */
async function listenUntilStopped({
  lineText,
  stopSignal,
  onText,
}: RecognitionRequest): Promise<RecognitionResult> {
  let options = buildOptions(lineText);
  let text = '';
  let failure: RecognitionFailure = 'noSpeech';

  while (!stopSignal.aborted && failure === 'noSpeech') {
    const session = await runRecognitionSession(options, {
      stopSignal,
      onText: (sessionText) => onText(joinTranscripts(text, sessionText)),
    });
    text = joinTranscripts(text, session.text);
    if (session.errorCode === 'language-not-supported' && options.lang !== FALLBACK_LOCALE) {
      options = { ...options, lang: FALLBACK_LOCALE };
    } else if (session.errorCode) {
      failure = FAILURES[session.errorCode] ?? 'failed';
    }
    await waitForTimeout(RESTART_DELAY_MS, stopSignal);
  }
  // A failure before the release cuts the learner off, and half a sentence must not be scored.
  return text !== '' && stopSignal.aborted ? { outcome: 'recognized', text } : { outcome: failure };
}

/** The library leaves the iOS audio session in its recording category. */
function restorePlaybackCategory(): void {
  if (Platform.OS !== 'ios') return;
  try {
    SpeechModule.setCategoryIOS({ category: 'playback', categoryOptions: [], mode: 'default' });
  } catch (error) {
    logFailure('restoring the audio category')(error);
  }
}

export const deviceRecognizer: Recognizer = {
  async recognizeSpeech(request) {
    try {
      if (!(await SpeechModule.requestPermissionsAsync()).granted) return { outcome: 'denied' };
      if (!SpeechModule.isRecognitionAvailable()) return { outcome: 'unavailable' };
      if (request.stopSignal.aborted) return { outcome: 'cancelled' };
      return await listenUntilStopped(request);
    } catch (error) {
      logFailure('recognizing speech')(error);
      return { outcome: 'failed' };
    } finally {
      restorePlaybackCategory();
    }
  },
};
