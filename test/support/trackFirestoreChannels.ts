import type { BrowserContext } from '@playwright/test';

/**
 * Returns a function that ends the channels that the browser opened. The emulator would keep a
 * closed page's listeners for minutes, and run each of their queries again on every write.
 */
export function trackFirestoreChannels(context: BrowserContext) {
  const terminateUrls = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (sessionId)
      terminateUrls.add(
        `${origin}${pathname}?VER=8&RID=0&TYPE=terminate&SID=${encodeURIComponent(sessionId)}`,
      );
  });
  return () => Promise.all([...terminateUrls].map((url) => fetch(url, { method: 'POST' })));
}
