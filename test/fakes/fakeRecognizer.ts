import type {
  RecognitionRequest,
  RecognitionResult,
  Recognizer,
} from '@/lib/services/recognizer/recognizer';
import { splitWords } from '@/lib/text/tokenize';
import { waitForTimeout } from '@/lib/waitForTimeout';

const WORD_INTERVAL_MS = 250;

/** Imitates a learner who drops the final -s of longer words, and skips every sixth word. */
function imitateLearner(lineText: string): string {
  return splitWords(lineText)
    .filter((_, index) => index % 6 !== 2)
    .map((word) => word.replace(/(?<=\w{3}[^aeiosu'’])s$/, ''))
    .join(' ');
}

export class FakeRecognizer implements Recognizer {
  outcome: RecognitionResult['outcome'] = 'recognized';
  /** When empty, the result is a partial match of the line. */
  text = '';

  async recognizeSpeech({
    lineText,
    stopSignal,
    onText,
  }: RecognitionRequest): Promise<RecognitionResult> {
    const { outcome } = this;
    if (outcome !== 'recognized' && outcome !== 'noSpeech') return { outcome };

    const text = this.text.trim() || imitateLearner(lineText);
    for (let wordCount = 1; !stopSignal.aborted; wordCount += 1) {
      await waitForTimeout(WORD_INTERVAL_MS, stopSignal);
      if (outcome === 'recognized') onText(text.split(' ').slice(0, wordCount).join(' '));
    }
    return outcome === 'recognized' ? { outcome, text } : { outcome };
  }
}
