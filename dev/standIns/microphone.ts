import { createAudioPlayer } from 'expo-audio';

import { FakeRecognizer } from '@/test/fakes/fakeRecognizer';
import { FakeRecorder } from '@/test/fakes/fakeRecorder';
import { FakeRecordingFiles } from '@/test/fakes/fakeRecordingFiles';

import sampleAsset from './sampleRecording.wav';

/** Loops a synthesized hum for the duration of a recording. */
class SampleRecordingFiles extends FakeRecordingFiles {
  override async playFile(fileUri: string, stopSignal: AbortSignal): Promise<void> {
    // In a browser, expo-video plays only inside a mounted view.
    const player = createAudioPlayer(sampleAsset);
    player.loop = true;
    player.play();
    await super.playFile(fileUri, stopSignal);
    player.pause();
    player.remove();
  }
}

export const recognizer = new FakeRecognizer();
export const recordingFiles = new SampleRecordingFiles();
export const recorder = new FakeRecorder(recordingFiles);
