import { useServices } from '@/hooks/useServices';
import type { Recording } from '@/lib/recordings/recording';
import { showToast } from '@/stores/toastStore';

/** Returns a function that plays a recording to its end, or tells the learner why it cannot. */
export function usePlayRecording(): (
  recording: Recording,
  stopSignal: AbortSignal,
) => Promise<void> {
  const { recordingFiles } = useServices();
  return async ({ fileUri }, stopSignal) => {
    try {
      if (await recordingFiles.hasFile(fileUri)) await recordingFiles.playFile(fileUri, stopSignal);
      else showToast("This recording's audio file is missing. Record the line again.");
    } catch {
      showToast("Couldn't play this recording.");
    }
  };
}
