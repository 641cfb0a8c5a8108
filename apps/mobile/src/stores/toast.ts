import { describeError } from '@goreto/core/startup';
import { create } from 'zustand';

interface Toast {
  message: string;
  /** A `notice` is a push, which can be good or bad news. */
  kind: 'success' | 'error' | 'notice';
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(
  message: string,
  kind: Toast['kind'] = 'success',
  onPress?: () => void,
): void {
  useToast.setState({ toast: { message, kind, onPress } });
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

export function hideErrorToast(): void {
  if (useToast.getState().toast?.kind === 'error') hideToast();
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
