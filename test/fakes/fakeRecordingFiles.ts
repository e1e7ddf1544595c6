import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { RecordingFiles } from '@/lib/services/recordingFiles/recordingFiles';
import { waitForTimeout } from '@/lib/waitForTimeout';

const DIRECTORY_PREFIX = 'recordings/';

/** A file is its duration, stored under its `fileUri` so that it outlives the app. */
export class FakeRecordingFiles implements RecordingFiles {
  readonly playedUris: string[] = [];

  async createFile(durationMs: number): Promise<string> {
    const fileUri = `${DIRECTORY_PREFIX}${randomUUID()}.m4a`;
    await AsyncStorage.setItem(fileUri, String(durationMs));
    return fileUri;
  }

  async listFiles(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(DIRECTORY_PREFIX));
  }

  async hasFile(fileUri: string): Promise<boolean> {
    return (await AsyncStorage.getItem(fileUri)) !== null;
  }

  deleteFile(fileUri: string): Promise<void> {
    return AsyncStorage.removeItem(fileUri);
  }

  async playFile(fileUri: string, stopSignal: AbortSignal): Promise<void> {
    this.playedUris.push(fileUri);
    await waitForTimeout(Number(await AsyncStorage.getItem(fileUri)), stopSignal);
  }
}
