import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastState {
  toast: { message: string; action?: ToastAction } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showSaveFailure(): void {
  showToast("Couldn't save. Free up some space on your phone and try again.");
}
