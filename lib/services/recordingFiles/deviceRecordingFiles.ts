import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';

import type { RecordingFiles } from './recordingFiles';

const DIRECTORY_NAME = 'recordings';

/** Takes a finished file out of the cache, which the system may clear, and returns its `fileUri`. */
export async function moveToRecordingDirectory(sourceUri: string): Promise<string> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(sourceUri);
  await file.move(directory);
  return `${DIRECTORY_NAME}/${file.name}`;
}

export const deviceRecordingFiles: RecordingFiles = {
  async listFiles() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map(({ name }) => `${DIRECTORY_NAME}/${name}`) : [];
  },

  async hasFile(fileUri) {
    return new File(Paths.document, fileUri).exists;
  },

  async deleteFile(fileUri) {
    const file = new File(Paths.document, fileUri);
    if (file.exists) file.delete();
  },

  async playFile(fileUri, stopSignal) {
    if (stopSignal.aborted) return;
    const player = createVideoPlayer(new File(Paths.document, fileUri).uri);
    try {
      await new Promise<void>((resolve, reject) => {
        stopSignal.addEventListener('abort', () => resolve());
        player.addListener('playToEnd', resolve);
        player.addListener('statusChange', ({ status, error }) => {
          if (status !== 'error') return;
          reject(new Error(`playback failed: fileUri=${fileUri}, message=${error?.message}`));
        });
        player.play();
      });
    } finally {
      player.pause();
      player.release();
    }
  },
};
