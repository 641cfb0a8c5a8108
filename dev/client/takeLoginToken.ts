/** Returns the test login's token from the page's URL, and removes it so that a reload does not reuse it. */
export function takeLoginToken(): string | null {
  const url = new URL(location.href);
  const loginToken = url.searchParams.get('loginToken');
  url.searchParams.delete('loginToken');
  if (loginToken) history.replaceState(null, '', url);
  return loginToken;
}
