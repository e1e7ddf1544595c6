import type { SpeechSynthesizer } from '@/lib/services/speechSynthesizer/speechSynthesizer';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];

  async speakText(text: string): Promise<void> {
    this.spokenTexts.push(text);
  }
}
