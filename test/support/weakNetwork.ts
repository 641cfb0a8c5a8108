const WEAK_SIGNAL = {
  offline: false,
  latency: 400,
  downloadThroughput: 50_000,
  uploadThroughput: 25_000,
};

export async function throttleNetwork(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', WEAK_SIGNAL);
}

/** Drops every call of `action` while `runSteps` runs, so that the client's retries fail too. */
export async function dropActionDuring(page, action, runSteps) {
  const pattern = new RegExp(`/${action.split('.')[0]}$`);
  const handleRoute = (route) =>
    route.request().postDataJSON()?.data.action === action ? route.abort() : route.continue();
  await page.route(pattern, handleRoute);
  await runSteps();
  await page.unroute(pattern, handleRoute);
}
