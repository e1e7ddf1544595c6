import * as Speech from 'expo-speech';

import { deviceSpeechSynthesizer } from './deviceSpeechSynthesizer';

jest.mock('expo-speech', () => ({ stop: jest.fn(), speak: jest.fn() }));

test('speaks with a British voice', async () => {
  jest.mocked(Speech.speak).mockImplementation((_text, { onDone }) => onDone());

  await deviceSpeechSynthesizer.speakText('harbour');

  expect(Speech.speak).toHaveBeenCalledWith(
    'harbour',
    expect.objectContaining({ language: 'en-GB' }),
  );
});

test('rejects when the engine fails', async () => {
  jest
    .mocked(Speech.speak)
    .mockImplementation((_text, { onError }) => onError(new Error('no voice')));

  await expect(deviceSpeechSynthesizer.speakText('harbour')).rejects.toThrow('no voice');
});
