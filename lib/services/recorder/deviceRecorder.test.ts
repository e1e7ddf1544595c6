import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

import { existingPaths, Paths } from '@/test/fakes/fakeFileSystemModule';

import { deviceRecorder } from './deviceRecorder';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeFileSystemModule'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

/** Like the library's recorder, it reports a duration of zero once it has stopped. */
class NativeRecorder {
  uri = null;
  startMs = null;
  pausedAtMs = null;
  release = jest.fn();

  addListener(_eventName, listener) {
    this.emitStatus = listener;
    return { remove: jest.fn() };
  }

  async prepareToRecordAsync() {
    this.uri = '/cache/take.m4a';
    existingPaths.add(this.uri);
  }

  record() {
    this.startMs = Date.now();
  }

  async stop() {
    this.startMs = null;
  }

  getStatus() {
    const { startMs, pausedAtMs } = this;
    return {
      isRecording: startMs !== null && pausedAtMs === null,
      durationMillis: startMs === null ? 0 : (pausedAtMs ?? Date.now()) - startMs,
      metering: -25,
    };
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: true });
  existingPaths.clear();
  Paths.availableDiskSpace = 1e9;
});

async function recordFor(durationMs) {
  const nativeRecorder = new NativeRecorder();
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => nativeRecorder);
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const stopSignal = abortController.signal;
  const result = deviceRecorder.recordAudio({ maxDurationMs: 30_000, stopSignal, onProgress });
  await jest.advanceTimersByTimeAsync(durationMs);

  function stopRecording() {
    abortController.abort();
    return result;
  }
  return { nativeRecorder, onProgress, result, stopRecording };
}

test('returns the duration and a path relative to the document directory', async () => {
  const { stopRecording } = await recordFor(2850);

  expect(await stopRecording()).toEqual({
    outcome: 'recorded',
    fileUri: 'recordings/take.m4a',
    durationMs: 2850,
  });
  expect(existingPaths).toContain('/documents/recordings/take.m4a');
});

test('reports the time and a level from 0 to 1', async () => {
  const { onProgress } = await recordFor(200);

  expect(onProgress).toHaveBeenLastCalledWith({ durationMs: 200, level: 0.5 });
});

test('stops at the maximum duration', async () => {
  const { result } = await recordFor(31_000);

  expect(await result).toMatchObject({ outcome: 'recorded', durationMs: 30_000 });
});

test('keeps the audio when a call pauses the recorder', async () => {
  const { nativeRecorder, result } = await recordFor(1500);

  nativeRecorder.pausedAtMs = Date.now();
  await jest.advanceTimersByTimeAsync(100);

  expect(await result).toMatchObject({ outcome: 'recorded', durationMs: 1500 });
});

test('cancels a recording that is stopped at once', async () => {
  const { stopRecording } = await recordFor(100);

  expect(await stopRecording()).toEqual({ outcome: 'cancelled' });
});

test('restores the playback mode afterwards', async () => {
  const { stopRecording } = await recordFor(1000);

  await stopRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

test('reports a denied permission', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false });

  const { result } = await recordFor(0);

  expect(await result).toEqual({ outcome: 'denied' });
});

test('refuses to start on a full disk', async () => {
  Paths.availableDiskSpace = 1000;

  const { result } = await recordFor(0);

  expect(await result).toEqual({ outcome: 'diskFull' });
});

test.each([
  [0, 'diskFull'],
  [1e9, 'failed'],
])('reports an encoder error with %i free bytes as %s', async (freeBytes, outcome) => {
  const { nativeRecorder, stopRecording } = await recordFor(1000);

  Paths.availableDiskSpace = freeBytes;
  nativeRecorder.emitStatus({ hasError: true, error: 'write failed' });

  expect(await stopRecording()).toEqual({ outcome });
});
