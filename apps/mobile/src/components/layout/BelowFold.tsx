import { useDeferredValue, type ReactNode } from 'react';

/** Renders after the first frame, so that a long page opens as fast as a short one. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
}
