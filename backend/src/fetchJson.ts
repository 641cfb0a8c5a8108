/** Rejects on a timeout, on any status but 2xx, and on a body that is not JSON. */
export async function fetchJson(
  url: string,
  timeoutMs: number,
  init: RequestInit = {},
): Promise<unknown> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  if (response.ok) return response.json();
  throw Object.assign(new Error(`The server answered HTTP ${response.status}`), {
    code: `HTTP_${response.status}`,
  });
}
