import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import which from 'which';
import { getPort, LOOPBACK_HOST, PORT_NAMES } from './addresses';

/** A problem that the developer can fix. It is printed as one sentence, without a stack trace. */
export class SetupError extends Error {}

export function assertPrerequisites(): void {
  if (!which.sync('java', { nothrow: true })) {
    throw new SetupError(
      'Java is not on PATH: install Java 17 or later, which the Firestore emulator needs.',
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError(
      'The Firebase CLI is not on PATH: run "npm install -g firebase-tools@14".',
    );
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findBusyPort(basePort: number): Promise<number | undefined> {
  for (const name of PORT_NAMES) {
    const port = getPort(basePort, name);
    if (!(await isPortFree(port))) return port;
  }
  return undefined;
}

/** Picks from below the ephemeral range, where outgoing connections cannot take a port first. */
export async function findFreeBasePort(): Promise<number> {
  const basePort = 20_000 + 20 * randomInt(500);
  return (await findBusyPort(basePort)) ? findFreeBasePort() : basePort;
}
