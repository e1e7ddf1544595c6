import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { listAllDrillResults } from '@/lib/database/drillResults';
import { advanceTime, pressButton } from '@/test/support/actions';
import { fireMicrophoneEvent, holdAndReleaseMicrophone, launchDrill } from '@/test/support/drills';

async function speakWithOutcome(outcome) {
  const device = await launchDrill('Speak');
  Object.assign(device.recognizer, { outcome, text: 'I have leave here for year' });
  await holdAndReleaseMicrophone();
  return device;
}

test('pauses the video before the microphone opens', async () => {
  const device = await launchDrill('Speak');

  await fireMicrophoneEvent('pressIn');

  expect(device.getPlayer().state).toBe('paused');
});

test('shows live text while the button is held', async () => {
  await launchDrill('Speak');

  await fireMicrophoneEvent('pressIn');
  await advanceTime(500);

  expect(screen.getByText('I have')).toBeOnTheScreen();
});

test('saves one result per attempt', async () => {
  const { database } = await speakWithOutcome('recognized');

  await holdAndReleaseMicrophone();

  const result = { type: 'speak', correct: 4, total: 6 };
  expect(await listAllDrillResults(database)).toMatchObject([result, result]);
});

test('saves no result for silence', async () => {
  const { database } = await speakWithOutcome('noSpeech');

  expect(await listAllDrillResults(database)).toEqual([]);
});

test('says a missed word when it is tapped', async () => {
  const { speechSynthesizer } = await speakWithOutcome('recognized');

  await pressButton('Missed. Hear lived');

  expect(speechSynthesizer.spokenTexts).toEqual(['lived']);
});

test.each([
  ['noSpeech', "Didn't catch that"],
  ['cancelled', 'Keep holding the button'],
  ['unavailable', "Speech recognition isn't available"],
  ['networkError', 'Speech recognition needs a connection'],
  ['failed', 'Speech recognition stopped'],
])('explains the outcome %s', async (outcome, expectedText) => {
  await speakWithOutcome(outcome);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('"Open settings" opens the settings of the phone', async () => {
  await speakWithOutcome('denied');

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a screen reader's double taps start and finish an attempt", async () => {
  const { recognizer } = await launchDrill('Speak');
  recognizer.text = 'I have';

  await fireMicrophoneEvent('accessibilityAction');
  await fireMicrophoneEvent('accessibilityAction');

  expect(screen.getByText('2 / 6 words')).toBeOnTheScreen();
});
