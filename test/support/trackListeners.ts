// The emulator keeps a closed page's listeners and reruns their queries on every write, so that after
// a hundred pages a write takes 400 ms. Closing the channel does not release them; `removeTarget` does.
import type { Page } from '@playwright/test';
import { fetchFromEmulator } from './fetchFromEmulator';

interface Channel {
  /** The URL of the channel's latest request. */
  url?: URL;
  messageCount: number;
  targetIds: Set<number>;
}

function createChannel(): Channel {
  return { messageCount: 0, targetIds: new Set() };
}

function recordMessages(channel: Channel, url: URL, body: string | null) {
  channel.url = url;
  for (const [name, value] of new URLSearchParams(body ?? '')) {
    if (!name.endsWith('___data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(value);
    channel.messageCount += 1;
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    else channel.targetIds.delete(removeTarget);
  }
}

/** Sends the request that the SDK would send next on `channel`, had the page unsubscribed. */
async function removeTargets(sessionId: string, { url, messageCount, targetIds }: Channel) {
  if (!url || targetIds.size === 0) return;
  const database = url.searchParams.get('database') ?? '';
  const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messageCount}` });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  const requestId = Number(url.searchParams.get('RID')) + 1;
  const query = { VER: '8', database, SID: sessionId, RID: `${requestId}` };
  await fetchFromEmulator(`${url.origin}${url.pathname}?${new URLSearchParams(query)}`, {
    method: 'POST',
    body,
  });
}

/** Follows `page`'s Firestore channels. Returns a function that removes the listeners left on them. */
export function trackListeners(page: Page) {
  const channelsBySessionId = new Map<string, Channel>();
  // A channel's first request has no session id. The next one has.
  let newestChannel = createChannel();
  page.on('response', (response) => {
    const request = response.request();
    const url = new URL(request.url());
    if (!url.pathname.endsWith('/Listen/channel')) return;
    const sessionId = url.searchParams.get('SID');
    if (!sessionId) newestChannel = createChannel();
    else if (!channelsBySessionId.has(sessionId)) channelsBySessionId.set(sessionId, newestChannel);
    if (request.method() === 'POST')
      recordMessages(
        channelsBySessionId.get(sessionId ?? '') ?? newestChannel,
        url,
        request.postData(),
      );
  });
  return () => Promise.all([...channelsBySessionId].map((entry) => removeTargets(...entry)));
}
