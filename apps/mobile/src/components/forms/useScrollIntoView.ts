import { use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { ScrollToViewContext } from '../layout/ScrollBody';

/** When several errors appear in one render, only the first one in the form scrolls. */
let isScrollPending = false;

/** Scrolls the enclosing body to the returned view whenever `message` becomes a new value. */
export function useScrollIntoView(message: string | undefined): RefObject<View | null> {
  const view = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useEffect(() => {
    if (!message || !view.current || isScrollPending) return;
    isScrollPending = true;
    queueMicrotask(() => (isScrollPending = false));
    scrollToView?.(view.current);
  }, [message, scrollToView]);
  return view;
}
