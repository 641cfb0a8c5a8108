import { t } from 'i18next';
import {
  useId,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { IconButton } from '../base/Button';

const WIDTH_CLASSES = { small: 'w-md', medium: 'w-2xl', large: 'w-5xl' };

export interface DialogProps {
  title: string;
  size?: keyof typeof WIDTH_CLASSES;
  onClose(): void;
  children: ReactNode;
}

/** A modal that is open while it is mounted. */
export function Dialog({ title, size = 'medium', onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('input, textarea, select')?.focus();
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog?.close();
  }, []);

  function handleCancel(event: SyntheticEvent): void {
    event.preventDefault();
    // React would pass the event on to an enclosing dialog.
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={handleCancel}
      // Browsers ignore `preventDefault` on a repeated Escape, but only unmounting may close it.
      onClose={() => dialogRef.current?.showModal()}
      className={`card m-auto max-h-[92dvh] max-w-[94vw] flex-col text-left font-normal whitespace-normal text-ink shadow-2xl backdrop:bg-scrim open:flex ${WIDTH_CLASSES[size]}`}
    >
      <div className="flex items-center gap-3 border-b py-2.5 pr-3 pl-5">
        <h2 id={titleId} className="grow text-base font-semibold wrap-anywhere">
          {title}
        </h2>
        <IconButton icon="close" label={t('common.close')} onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}

/** Focusable, so that the keyboard can scroll it. */
export function DialogBody({ children }: PropsWithChildren): ReactNode {
  return (
    <div tabIndex={0} className="grid grid-cols-1 gap-4 overflow-y-auto p-5 -outline-offset-2">
      {children}
    </div>
  );
}

export function DialogFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <div className="flex flex-wrap items-center justify-end gap-2 border-t px-5 py-3">
      {children}
    </div>
  );
}
