import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule as SpeechModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceRecognizer } from './deviceRecognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const events = new EventEmitter();

beforeEach(() => {
  jest.useFakeTimers();
  events.removeAllListeners();
  Object.assign(SpeechModule, {
    requestPermissionsAsync: async () => ({ granted: true }),
    isRecognitionAvailable: () => true,
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setCategoryIOS: jest.fn(),
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  });
});

function pressButton(lineText = 'I have lived here') {
  const abortController = new AbortController();
  const onText = jest.fn();
  const stopSignal = abortController.signal;
  const result = deviceRecognizer.recognizeSpeech({ lineText, stopSignal, onText });
  return { result, onText, releaseButton: () => abortController.abort() };
}

async function holdButton(lineText?) {
  const attempt = pressButton(lineText);
  await jest.advanceTimersByTimeAsync(0);
  return attempt;
}

function emitResult(transcript, isFinal = false) {
  events.emit('result', { isFinal, results: [{ transcript }] });
}

async function endSession(error?) {
  if (error) events.emit('error', { error });
  events.emit('end');
  await jest.advanceTimersByTimeAsync(100);
}

test('joins several final results', async () => {
  const { result, releaseButton } = await holdButton();

  emitResult('I have', true);
  releaseButton();
  emitResult(' lived here', true);
  await endSession();

  expect(await result).toEqual({ outcome: 'recognized', text: 'I have lived here' });
});

test('replaces an interim result with the next one', async () => {
  const { onText } = await holdButton();

  emitResult('I half');
  emitResult('I have');

  expect(onText.mock.calls).toEqual([['I half'], ['I have']]);
});

test('keeps the last interim result when stopping yields an error and no final text', async () => {
  const { result, releaseButton } = await holdButton();

  emitResult('I have');
  releaseButton();
  events.emit('result', { isFinal: true, results: [] });
  await endSession('client');

  expect(await result).toEqual({ outcome: 'recognized', text: 'I have' });
});

test('continues in a new session when one ends while the button is held', async () => {
  const { onText } = await holdButton();

  emitResult('I have', true);
  await endSession();
  emitResult('lived');

  expect(SpeechModule.start).toHaveBeenCalledTimes(2);
  expect(onText).toHaveBeenLastCalledWith('I have lived');
});

test('does not open the microphone after a release during the permission prompt', async () => {
  const { result, releaseButton } = pressButton();

  releaseButton();

  expect(await result).toEqual({ outcome: 'cancelled' });
  expect(SpeechModule.start).not.toHaveBeenCalled();
});

test('aborts a session that does not end after the release', async () => {
  const { result, releaseButton } = await holdButton();

  releaseButton();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toEqual({ outcome: 'noSpeech' });
  expect(SpeechModule.abort).toHaveBeenCalledTimes(1);
});

test.each([
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unavailable'],
  ['network', 'networkError'],
  ['interrupted', 'failed'],
])('reports the error %s in mid-sentence as %s', async (errorCode, outcome) => {
  const { result } = await holdButton();

  emitResult('I');
  await endSession(errorCode);

  expect(await result).toEqual({ outcome });
});

test('reports a denied permission', async () => {
  SpeechModule.requestPermissionsAsync = async () => ({ granted: false });

  expect(await pressButton().result).toEqual({ outcome: 'denied' });
});

test('reports a phone without a recognizer', async () => {
  SpeechModule.isRecognitionAvailable = () => false;

  expect(await pressButton().result).toEqual({ outcome: 'unavailable' });
});

test('falls back to US English', async () => {
  await holdButton();

  await endSession('language-not-supported');

  expect(SpeechModule.start.mock.calls.map(([{ lang }]) => lang)).toEqual(['en-GB', 'en-US']);
});

test("hints only the line's names", async () => {
  await holdButton('Most of us live in Leeds.');

  expect(SpeechModule.start.mock.lastCall[0].contextualStrings).toEqual(['Leeds']);
});

test('removes its listeners at the end', async () => {
  await holdButton();

  await endSession('busy');

  expect(events.eventNames()).toEqual([]);
});

test('restores the playback category on iOS only', async () => {
  await holdButton();

  await endSession('busy');

  const categories = SpeechModule.setCategoryIOS.mock.calls.map(([{ category }]) => category);
  expect(categories).toEqual(Platform.select({ ios: ['playback'], android: [] }));
});
