import { getUrls } from './addresses';
import { readStackConfig } from './environment';

const FUNCTION_NAMES = ['account', 'bookings', 'planning', 'files', 'wallet'];

/** The first request to a function starts its worker, which takes a second or two. */
export async function warmFunctions(): Promise<void> {
  const { functions } = getUrls(readStackConfig().basePort);
  await Promise.all(
    FUNCTION_NAMES.map((name) => fetch(`${functions}/${name}`, { method: 'OPTIONS' })),
  );
}
