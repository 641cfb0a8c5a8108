import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

type OpenDialog = Confirmation & { close(isConfirmed: boolean): void };

export const useDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves with true when the user confirms. */
export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  useDialog.getState().dialog?.close(false);
  return new Promise((resolve) => {
    const close = (isConfirmed: boolean): void => {
      useDialog.setState({ dialog: null });
      resolve(isConfirmed);
    };
    useDialog.setState({ dialog: { ...confirmation, close } });
  });
}
