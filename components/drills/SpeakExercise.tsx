import type { ReactNode } from 'react';

import { AppText, Button, ButtonRow } from '@/components/ui';
import { useLineAutoplay } from '@/hooks/drills/useLineAutoplay';
import { useSpeechAttempt } from '@/hooks/drills/useSpeechAttempt';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';

import { ExerciseLayout } from './ExerciseLayout';
import type { ScoredExerciseProps } from './exerciseProps';
import { HoldToSpeakButton } from './HoldToSpeakButton';
import { MicrophoneFailure } from './MicrophoneFailure';
import { RECOGNITION_FAILURES } from './recognitionFailures';
import { ReplayButton } from './ReplayButton';
import { LiveSpeechCard, SpeechResult } from './SpeechResult';

export function SpeakExercise({ line, onScore, onNext }: ScoredExerciseProps): ReactNode {
  const textStyle = useSubtitleTextStyle();
  const { attempt, startListening, stopListening } = useSpeechAttempt(line, onScore);
  const isListening = attempt.status === 'listening';
  useLineAutoplay(line.index);

  return (
    <ExerciseLayout
      footer={
        <>
          <HoldToSpeakButton
            isListening={isListening}
            onStart={startListening}
            onStop={stopListening}
          />
          <ButtonRow>
            <ReplayButton lineIndex={line.index} disabled={isListening} />
            <Button label="Next line" disabled={isListening} onPress={onNext} />
          </ButtonRow>
        </>
      }
    >
      {attempt.status === 'failed' && (
        <MicrophoneFailure {...RECOGNITION_FAILURES[attempt.failure]} />
      )}
      {attempt.status === 'scored' ? (
        <SpeechResult score={attempt.score} />
      ) : (
        <AppText variant="heading" align="center" style={textStyle}>
          {line.text}
        </AppText>
      )}
      {isListening && <LiveSpeechCard text={attempt.text} />}
    </ExerciseLayout>
  );
}
