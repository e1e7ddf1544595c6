import { EventEmitter } from 'node:events';

import { createVideoPlayer } from 'expo-video';

import { existingPaths } from '@/test/fakes/fakeFileSystemModule';

import { deviceRecordingFiles, moveToRecordingDirectory } from './deviceRecordingFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeFileSystemModule'));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const FILE_URI = 'recordings/take.m4a';

beforeEach(() => existingPaths.clear());

function storeFile() {
  existingPaths.add('/cache/take.m4a');
  return moveToRecordingDirectory('/cache/take.m4a');
}

function startPlayback() {
  const player = Object.assign(new EventEmitter(), {
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  });
  jest.mocked(createVideoPlayer).mockReturnValue(player);
  const abortController = new AbortController();
  const playback = deviceRecordingFiles.playFile(FILE_URI, abortController.signal);
  return { player, playback, abortController };
}

test('lists no files before the first recording', async () => {
  expect(await deviceRecordingFiles.listFiles()).toEqual([]);
});

test('lists a stored file by its relative path', async () => {
  await storeFile();

  expect(await deviceRecordingFiles.listFiles()).toEqual([FILE_URI]);
});

test('deletes a file', async () => {
  await deviceRecordingFiles.deleteFile(await storeFile());

  expect(await deviceRecordingFiles.hasFile(FILE_URI)).toBe(false);
});

test('ignores the deletion of a missing file', async () => {
  await expect(deviceRecordingFiles.deleteFile(FILE_URI)).resolves.toBeUndefined();
});

test('plays a file from the current document directory to its end', async () => {
  const { player, playback } = startPlayback();

  player.emit('playToEnd');
  await playback;

  expect(createVideoPlayer).toHaveBeenLastCalledWith('/documents/recordings/take.m4a');
});

test('releases the player when playback is stopped', async () => {
  const { player, playback, abortController } = startPlayback();

  abortController.abort();
  await playback;

  expect(player.release).toHaveBeenCalledTimes(1);
});

test('rejects when the file cannot be decoded', async () => {
  const { player, playback } = startPlayback();

  player.emit('statusChange', { status: 'error', error: { message: 'unknown format' } });

  await expect(playback).rejects.toThrow('unknown format');
});
