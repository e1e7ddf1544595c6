import { type ReactElement, type ReactNode, useState } from 'react';

import { RecordingRow } from '@/components/recordings/RecordingRow';
import {
  Button,
  EmptyState,
  ErrorState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  Skeleton,
} from '@/components/ui';
import { useStoppableTask } from '@/hooks/drills/useStoppableTask';
import { usePlayRecording } from '@/hooks/recordings/usePlayRecording';
import { useConfirmDeletion, useRecordings } from '@/hooks/recordings/useRecordings';
import type { StackScreenProps } from '@/lib/navigation/routes';
import type { Recording } from '@/lib/recordings/recording';

export function RecordingsScreen({ navigation }: StackScreenProps<'Recordings'>): ReactNode {
  const recordings = useRecordings();
  const playRecording = usePlayRecording();
  const confirmDeletion = useConfirmDeletion();
  const { isRunning, runTask, stopTask } = useStoppableTask();
  const [lastPlayedId, setLastPlayedId] = useState<string | null>(null);
  const playingId = isRunning ? lastPlayedId : null;

  function togglePlayback(recording: Recording): void {
    if (recording.id === playingId) return stopTask();
    setLastPlayedId(recording.id);
    runTask((stopSignal) => playRecording(recording, stopSignal));
  }

  function deleteRecording(recording: Recording): void {
    stopTask();
    confirmDeletion([recording]);
  }

  function renderEmptyList(): ReactElement {
    if (recordings.isPending) return <Skeleton />;
    if (recordings.isError) {
      return (
        <ErrorState
          title="Couldn't open your recordings"
          message="Please try again."
          onRetry={recordings.refetch}
        />
      );
    }
    return (
      <EmptyState
        icon="microphone"
        tone="orange"
        title="No recordings yet"
        message="In any video, tap a line and choose Record to compare your voice with the speaker's."
      >
        <Button
          label="Find a video"
          onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
        />
      </EmptyState>
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Recordings" onBack={navigation.goBack} />
      <ItemList
        data={recordings.data ?? []}
        keyExtractor={(recording) => recording.id}
        renderItem={({ item }) => (
          <RecordingRow
            recording={item}
            isPlaying={item.id === playingId}
            onTogglePlayback={togglePlayback}
            onDelete={deleteRecording}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </ScreenContainer>
  );
}
