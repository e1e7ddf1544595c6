import { type ReactNode, useRef } from 'react';

import { MicrophoneButton } from './MicrophoneButton';

interface Props {
  isListening: boolean;
  onStart: () => void;
  onStop: () => void;
}

export function HoldToSpeakButton({ isListening, onStart, onStop }: Props): ReactNode {
  const wasHeldRef = useRef(false);
  // A screen reader's double tap cannot hold a button, so it starts and stops instead.
  const toggleListening = isListening ? onStop : onStart;

  function handlePressIn(): void {
    wasHeldRef.current = true;
    onStart();
  }

  /** A key press or a click can arrive without `onPressIn`. It counts as a brief hold. */
  function handlePress(): void {
    if (!wasHeldRef.current) {
      onStart();
      onStop();
    }
    wasHeldRef.current = false;
  }

  return (
    <MicrophoneButton
      label="Hold to speak"
      caption={isListening ? 'Let go to finish' : 'Hold to speak'}
      icon="microphone"
      tone={isListening ? 'red' : 'blue'}
      accessibilityHint="Double tap to start, and again to finish"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleListening}
      onAccessibilityTap={toggleListening}
      onPressIn={handlePressIn}
      onPressOut={onStop}
      onPress={handlePress}
    />
  );
}
