import type { ReactNode } from 'react';

import { Button, LabeledInput } from '@/components/ui';

import { recognizer, recorder, recordingFiles } from '../standIns/microphone';
import { OutcomePicker } from './OutcomePicker';

async function deleteAudioFiles(): Promise<void> {
  const fileUris = await recordingFiles.listFiles();
  await Promise.all(fileUris.map((fileUri) => recordingFiles.deleteFile(fileUri)));
}

export function MicrophoneControls(): ReactNode {
  return (
    <>
      <OutcomePicker
        label="Speech recognition"
        outcomes={['recognized', 'noSpeech', 'denied', 'unavailable', 'networkError', 'failed']}
        initialOutcome={recognizer.outcome}
        onChange={(outcome) => Object.assign(recognizer, { outcome })}
      />
      <LabeledInput
        label="Recognized text"
        placeholder="Most of the current line"
        defaultValue={recognizer.text}
        onChangeText={(text) => Object.assign(recognizer, { text })}
      />
      <OutcomePicker
        label="Recorder"
        outcomes={['recorded', 'interrupted', 'denied', 'diskFull', 'failed']}
        initialOutcome={recorder.outcome}
        onChange={(outcome) => Object.assign(recorder, { outcome })}
      />
      <Button
        variant="outline"
        label="Lose the recordings' audio files"
        onPress={() => void deleteAudioFiles()}
      />
    </>
  );
}
