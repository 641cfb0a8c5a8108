/** An app in the background draws no frames, so the wait also ends after this long. */
const FRAME_TIMEOUT_MS = 500;

/** Resolves after the pending frame has been drawn. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
}
