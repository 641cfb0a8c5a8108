import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

const TOAST_DURATION_MS = 6000;

interface Toast {
  message: string;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (message: string) => void {
  const setToast = use(ToastContext);
  if (!setToast) throw new Error('useToast was called outside ToastProvider');
  return (message) => setToast({ message });
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const popoverRef = useRef<HTMLParagraphElement>(null);
  useEffect(() => {
    if (!toast) return undefined;
    const popover = popoverRef.current;
    // A popover is drawn above the dialogs that are open when it is shown.
    popover?.showPopover();
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
      popover?.hidePopover();
    };
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div role="status">
        <p
          ref={popoverRef}
          popover="manual"
          className="mx-auto mt-auto mb-6 max-w-lg rounded-md bg-ink px-4 py-3 font-medium text-card"
        >
          {toast?.message}
        </p>
      </div>
    </ToastContext>
  );
}
