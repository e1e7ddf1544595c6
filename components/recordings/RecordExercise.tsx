import type { ReactNode } from 'react';

import { ExerciseLayout } from '@/components/drills/ExerciseLayout';
import type { ExerciseProps } from '@/components/drills/exerciseProps';
import { MicrophoneButton } from '@/components/drills/MicrophoneButton';
import { MicrophoneFailure } from '@/components/drills/MicrophoneFailure';
import { ReplayButton } from '@/components/drills/ReplayButton';
import { AppText, Button, ButtonRow } from '@/components/ui';
import { useLineAutoplay } from '@/hooks/drills/useLineAutoplay';
import { useSubtitleTextStyle } from '@/hooks/player/useSubtitleTextStyle';
import { useComparison } from '@/hooks/recordings/useComparison';
import { useLineRecorder } from '@/hooks/recordings/useLineRecorder';
import {
  useConfirmDeletion,
  useLatestRecording,
  useSaveRecording,
} from '@/hooks/recordings/useRecordings';
import { MAX_RECORDING_DURATION_MS, type Recording } from '@/lib/recordings/recording';

import { ComparisonCard } from './ComparisonCard';
import { RECORDING_FAILURES } from './recordingFailures';
import { RecordingMeter } from './RecordingMeter';

const DURATION_LIMIT_TEXT = `up to ${MAX_RECORDING_DURATION_MS / 1000} s`;

export function RecordExercise({ line, onNext }: ExerciseProps): ReactNode {
  const textStyle = useSubtitleTextStyle();
  const { liveRecording, draft, failure, startRecording, stopRecording, clearDraft } =
    useLineRecorder(line);
  const savedRecording = useLatestRecording(line);
  const comparison = useComparison(line.index);
  const saveRecording = useSaveRecording();
  const confirmDeletion = useConfirmDeletion();
  useLineAutoplay(line.index);

  const isRecording = liveRecording !== null;
  const recording = draft?.recording ?? savedRecording;
  const hasUnsavedDraft = draft !== null && draft.recording.id !== savedRecording?.id;
  const startLabel = recording ? 'Record again' : 'Start recording';

  function toggleRecording(): void {
    if (isRecording) return stopRecording();
    comparison.stopPlayback();
    startRecording();
  }

  function deleteRecording(deletedRecording: Recording): void {
    comparison.stopPlayback();
    confirmDeletion([deletedRecording], clearDraft);
  }

  const footer = (
    <>
      <MicrophoneButton
        label={isRecording ? 'Stop recording' : startLabel}
        caption={isRecording ? 'Stop recording' : `${startLabel} · ${DURATION_LIMIT_TEXT}`}
        icon={isRecording ? 'stop' : 'microphone'}
        tone="red"
        onPress={toggleRecording}
      />
      <ButtonRow>
        {recording ? (
          <Button
            variant="outline"
            label="Play both"
            disabled={isRecording || !comparison.canPlayOriginal}
            onPress={() => comparison.playBoth(recording)}
          />
        ) : (
          <ReplayButton lineIndex={line.index} disabled={isRecording} />
        )}
        <Button
          label={hasUnsavedDraft ? 'Save' : 'Next line'}
          disabled={isRecording}
          onPress={hasUnsavedDraft ? () => saveRecording(draft.recording) : onNext}
        />
      </ButtonRow>
    </>
  );

  return (
    <ExerciseLayout footer={footer}>
      {failure && <MicrophoneFailure {...RECORDING_FAILURES[failure]} />}
      <AppText variant="heading" align="center" style={textStyle}>
        {line.text}
      </AppText>
      {isRecording ? (
        <RecordingMeter {...liveRecording} />
      ) : (
        <ComparisonCard
          line={line}
          comparison={comparison}
          recording={recording}
          levels={draft?.levels}
          isSaved={!hasUnsavedDraft}
          onDelete={deleteRecording}
        />
      )}
      {hasUnsavedDraft && !isRecording && (
        <Button variant="text" label="Next line without saving" onPress={onNext} />
      )}
    </ExerciseLayout>
  );
}
