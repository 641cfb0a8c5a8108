import { useEffect } from 'react';

/** Long enough for Home's first queries to have been drawn. */
const PRELOAD_DELAY_MS = 1500;

/** Metro evaluates a module on first use, so without this the first tap would pay for all of core. */
export function usePreloadedCore(): void {
  useEffect(() => {
    // With `import()`, a web export would move core into the chunk that loads first.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const timer = setTimeout(() => require('@goreto/core'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
