import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface ConfirmationState {
  request: ConfirmationRequest | null;
  /** The backdrop starts at this distance from the top of the window, below any video. */
  topOffset: number;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  request: null,
  topOffset: 0,
}));

/** Asks before a destructive action. */
export function requestConfirmation(request: ConfirmationRequest): void {
  Keyboard.dismiss();
  useConfirmationStore.setState({ request });
}

export function answerConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  if (isConfirmed) request?.onConfirm();
}

export function setConfirmationTopOffset(topOffset: number): void {
  useConfirmationStore.setState({ topOffset });
}
