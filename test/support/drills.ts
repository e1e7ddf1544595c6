import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, typeText } from './actions';
import { launchPlayer } from './launchApp';

/** Opens a drill on the selected line, by default `I have lived here for years`. */
export async function launchDrill(
  name: 'Listen' | 'Speak' | 'Record',
  options?: Parameters<typeof launchPlayer>[0],
) {
  const device = await launchPlayer(options);
  await pressButton(name);
  return device;
}

export async function checkBlanks(answers: string[]) {
  for (const [index, answer] of answers.entries()) {
    await typeText(`Blank ${index + 1} of ${answers.length}`, answer);
  }
  await pressButton('Check');
}

export async function fireMicrophoneEvent(eventName: string) {
  await fireEvent(screen.getByRole('button', { name: 'Hold to speak' }), eventName);
  await advanceTime();
}

export async function holdAndReleaseMicrophone() {
  await fireMicrophoneEvent('pressIn');
  await fireMicrophoneEvent('pressOut');
}

export async function recordLine(durationMs = 2000) {
  await pressButton(/^(Start recording|Record again)$/);
  await advanceTime(durationMs);
  await pressButton('Stop recording');
}
