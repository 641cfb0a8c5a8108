import { getPort, LOOPBACK_HOST } from './addresses';
import { readStackConfig } from './environment';

/** Runs a bulk write without the emulator firing a trigger for each document. */
export async function runWithoutTriggers<Result>(task: () => Promise<Result>): Promise<Result> {
  const hubUrl = `http://${LOOPBACK_HOST}:${getPort(readStackConfig().basePort, 'hub')}`;
  await fetch(`${hubUrl}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await task();
  } finally {
    await fetch(`${hubUrl}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
