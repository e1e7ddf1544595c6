import { act, fireEvent, screen } from '@testing-library/react-native';

const SETTLE_ROUND_COUNT = 6;

/** Advances the fake clock, then lets chained queries and effects finish. */
export async function advanceTime(durationMs = 0) {
  await settleUpdates();
  if (durationMs === 0) return;
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settleUpdates();
}

async function settleUpdates() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressElement(element) {
  await fireEvent.press(element);
  await advanceTime();
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** The tab bar's items are buttons on iOS and tabs on Android, so they are found by label. */
export function openTab(name: string) {
  return pressElement(screen.getByLabelText(name));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function longPressWord(word: string) {
  await fireEvent(screen.getByText(word), 'longPress');
  await advanceTime();
}
