const WEAK_SIGNAL = {
  offline: false,
  latency: 400,
  downloadThroughput: 50_000,
  uploadThroughput: 25_000,
};

/** For a journey that restarts the app, which a browser downloads again and a phone has on disk. */
export const UNLIMITED_THROUGHPUT = { downloadThroughput: -1, uploadThroughput: -1 };

export async function throttleNetwork(page, overrides = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', { ...WEAK_SIGNAL, ...overrides });
}

/** Sends the calls of `action` to `handleCall`. Returns a function that stops doing so. */
async function interceptAction(page, action, handleCall) {
  const pattern = new RegExp(`/${action.split('.')[0]}$`);
  const handleRoute = (route) =>
    route.request().postDataJSON()?.data.action === action ? handleCall(route) : route.continue();
  await page.route(pattern, handleRoute);
  return () => page.unroute(pattern, handleRoute);
}

/** Drops the reply to the next call of `action`, after the server has run it. */
export async function dropNextReply(page, action) {
  let hasDropped = false;
  await interceptAction(page, action, async (route) => {
    if (hasDropped) return route.continue();
    hasDropped = true;
    await route.fetch();
    await route.abort();
  });
}

/** Drops every call of `action` while `runSteps` runs, so that the client's retries fail too. */
export async function dropActionDuring(page, action, runSteps) {
  const stopDropping = await interceptAction(page, action, (route) => route.abort());
  await runSteps();
  await stopDropping();
}
