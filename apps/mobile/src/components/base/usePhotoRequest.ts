import { useEffect, useState } from 'react';
import { useConnectivity } from '../../data/connectivity';

const RETRY_DELAY_MS = 3000;

/** Tracks a photo's failure. It is requested once more after a delay, and after each reconnection. */
export function usePhotoRequest(photoId: string | null | undefined): {
  hasFailed: boolean;
  reportFailure(): void;
} {
  const requestKey = useConnectivity(({ reconnectCount }) => `${photoId}:${reconnectCount}`);
  const [failedKey, setFailedKey] = useState<string>();
  const [retriedKey, setRetriedKey] = useState<string>();
  const hasFailed = failedKey === requestKey;

  useEffect(() => {
    if (!hasFailed || retriedKey === requestKey) return undefined;
    const timer = setTimeout(() => {
      setRetriedKey(requestKey);
      setFailedKey(undefined);
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, retriedKey, requestKey]);

  return { hasFailed, reportFailure: () => setFailedKey(requestKey) };
}
