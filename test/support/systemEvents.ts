import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import { advanceTime } from './actions';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backPressListeners = new Set<() => boolean>();

function captureListeners(module, listeners) {
  listeners.clear();
  jest.spyOn(module, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function installSystemEvents() {
  AppState.currentState = 'active';
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backPressListeners);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

export async function pressAndroidBack() {
  await act(() => void [...backPressListeners].findLast((listener) => listener()));
  await advanceTime();
}
