import { showToast } from '@/stores/toastStore';

import { useServices } from './useServices';

export function useSpeakText(): (text: string) => void {
  const { speechSynthesizer } = useServices();
  return (text) => {
    speechSynthesizer
      .speakText(text)
      .catch(() => showToast("Couldn't say the word. Check that your phone has an English voice."));
  };
}
