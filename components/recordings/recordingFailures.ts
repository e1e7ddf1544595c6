import type { FailureExplanation } from '@/components/drills/MicrophoneFailure';
import type { RecordingFailure } from '@/lib/services/recorder/recorder';

export const RECORDING_FAILURES: Record<RecordingFailure, FailureExplanation> = {
  denied: {
    icon: 'microphone-slash',
    title: 'Clipband needs your microphone',
    description: 'Allow it to record yourself. Recordings stay on your phone.',
    offersSettings: true,
  },
  diskFull: {
    icon: 'hard-drive',
    title: "Your phone's storage is full",
    description: 'Free up some space, or clear old recordings in Settings.',
  },
  cancelled: {
    icon: 'hand-pointer',
    title: 'Nothing was recorded',
    description: 'Tap the button, say the line, then tap it again.',
  },
  failed: {
    icon: 'triangle-exclamation',
    title: "Couldn't record",
    description: 'Another app may be using the microphone. Try again.',
  },
};
