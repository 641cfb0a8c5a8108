/** Returns the test login's token from the page's URL, and removes it so that a reload does not reuse it. */
export function takeLoginToken(): string | null {
  const loginToken = new URLSearchParams(location.search).get('loginToken');
  if (loginToken) history.replaceState(null, '', location.pathname);
  return loginToken;
}
