import { create } from 'zustand';
import { describeError } from '../i18n/describeError';

interface Toast {
  message: string;
  kind: 'success' | 'error';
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

export function hideToast(): void {
  useToast.setState({ toast: null });
}
