import { parsePhone } from '@goreto/core';
import { useEffect } from 'react';

/** Long enough for Home's first queries to have been drawn. */
const PRELOAD_DELAY_MS = 1500;

/**
 * Metro evaluates a module on first use, so the first tap would build core's schemas and load the
 * phone number tables. Any call of `parsePhone` does both ahead of it.
 */
export function usePreloadedCore(): void {
  useEffect(() => {
    const timer = setTimeout(() => parsePhone('9800000000'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
