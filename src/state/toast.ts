import type { AppError } from '../core/errors';
import { describeError } from '../core/messages/describeError';
import type { Runtime } from './runtime';

export interface ToastInput {
  message: string;
  tone: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastInput {
  id: number;
}

export interface ToastState {
  toast: Toast | null;
  lastToastId: number;
}

/** Replaces the visible toast. */
export function showToast({ toastStore }: Runtime, input: ToastInput): void {
  const id = toastStore.getState().lastToastId + 1;
  toastStore.setState({ toast: { ...input, id }, lastToastId: id });
}

export function showErrorToast(runtime: Runtime, error: AppError): void {
  showToast(runtime, { message: describeError(error, runtime.services.locale), tone: 'error' });
}

/** Does nothing when a newer toast has replaced the one with `id`. */
export function dismissToast({ toastStore }: Runtime, id: number): void {
  if (toastStore.getState().toast?.id === id) toastStore.setState({ toast: null });
}
