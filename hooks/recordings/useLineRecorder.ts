import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useStoppableTask } from '@/hooks/drills/useStoppableTask';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import type { SubtitleLine } from '@/lib/api/types';
import { buildLineReference } from '@/lib/drills/lineReference';
import { deleteFileIfUnsaved } from '@/lib/recordings/deletion';
import { MAX_RECORDING_DURATION_MS, type Recording } from '@/lib/recordings/recording';
import type { RecordingFailure } from '@/lib/services/recorder/recorder';

export interface LiveRecording {
  durationMs: number;
  levels: number[];
}

/** The recording made on this visit to the line, saved or not. */
interface RecordingDraft {
  recording: Recording;
  levels: number[];
}

interface LineRecorder {
  /** Null unless the microphone is open. */
  liveRecording: LiveRecording | null;
  draft: RecordingDraft | null;
  failure: RecordingFailure | null;
  startRecording: () => void;
  stopRecording: () => void;
  clearDraft: () => void;
}

/** Records one line. An unsaved file is deleted when another replaces it or the caller unmounts. */
export function useLineRecorder(line: SubtitleLine): LineRecorder {
  const database = useDatabase();
  const { recorder, recordingFiles } = useServices();
  const { runTask, stopTask } = useStoppableTask();
  const [liveRecording, setLiveRecording] = useState<LiveRecording | null>(null);
  const [draft, setDraft] = useState<RecordingDraft | null>(null);
  const [failure, setFailure] = useState<RecordingFailure | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (!draft) return;
    return () => void deleteFileIfUnsaved(database, recordingFiles, draft.recording);
  }, [database, recordingFiles, draft]);

  async function recordLine(stopSignal: AbortSignal): Promise<void> {
    const levels: number[] = [];
    setFailure(null);
    setLiveRecording({ durationMs: 0, levels: [] });
    const result = await recorder.recordAudio({
      maxDurationMs: MAX_RECORDING_DURATION_MS,
      stopSignal,
      onProgress: ({ durationMs, level }) => {
        levels.push(level);
        setLiveRecording({ durationMs, levels: [...levels] });
      },
    });
    setLiveRecording(null);
    if (result.outcome !== 'recorded') return setFailure(result.outcome);

    const recording: Recording = {
      id: randomUUID(),
      ...buildLineReference(line),
      fileUri: result.fileUri,
      durationMs: result.durationMs,
      createdAt: new Date().toISOString(),
    };
    if (isMountedRef.current) setDraft({ recording, levels });
    else await deleteFileIfUnsaved(database, recordingFiles, recording);
  }

  return {
    liveRecording,
    draft,
    failure,
    startRecording: () => runTask(recordLine),
    stopRecording: stopTask,
    clearDraft: () => setDraft(null),
  };
}
