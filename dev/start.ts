import { mkdir, rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runSweeps } from '@goreto/backend/runSweeps';
import { resolveFromRoot } from '../scripts/paths';
import { seedData } from './sample/seedData';
import { getUrls, LOOPBACK_HOST } from './stack/addresses';
import { addCleanup, runWithCleanup } from './stack/cleanup';
import type { StackConfig } from './stack/environment';
import { assertPrerequisites, findBusyPort, SetupError } from './stack/prerequisites';
import { serveStaffExport } from './stack/serveStaffExport';
import { startMetro } from './stack/startMetro';
import { startStack } from './stack/startStack';
import { warmFunctions } from './stack/warmFunctions';

const SWEEP_INTERVAL_MS = 15_000;

const { values: options } = parseArgs({
  options: {
    empty: { type: 'boolean', default: false },
    phone: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    port: { type: 'string', default: '4700' },
  },
});

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new SetupError('--phone needs a network connection, and none was found.');
  return lanAddress.address;
}

async function createConfig(): Promise<StackConfig> {
  const basePort = Number(options.port);
  const busyPort = await findBusyPort(basePort);
  if (busyPort) {
    throw new SetupError(
      `Port ${busyPort} is in use: free it, or run "npm run dev -- --port ${basePort + 100}".`,
    );
  }
  const directory = resolveFromRoot('.dev', options.empty ? 'empty' : 'sample');
  if (options.reset) await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const baseUrl = process.env.GORETO_MODEL_URL;
  const modelName = process.env.GORETO_MODEL_NAME ?? 'default';
  const apiKey = process.env.GORETO_MODEL_KEY;
  const realModel = baseUrl ? { baseUrl, modelName, apiKey } : undefined;
  return {
    basePort,
    realModel,
    directory,
    publicHost: options.phone ? findLanAddress() : LOOPBACK_HOST,
  };
}

async function runDevStack(): Promise<never> {
  assertPrerequisites();
  const config = await createConfig();
  console.log('Starting the Firebase emulators and bundling the app…');
  const [context] = await Promise.all([
    startStack(config, true),
    startMetro(config).then(() => console.log('  App bundled.')),
    serveStaffExport(config, true),
  ]);
  console.log('  Emulators and stand-ins started.');
  if ((await context.collections.users.limit(1).get()).empty) {
    console.log(options.empty ? '  Creating test logins…' : '  Creating sample data and pictures…');
    await seedData(context, options.empty ? 'empty' : 'sample');
  }

  await warmFunctions();

  const urls = getUrls(config.basePort, config.publicHost);
  console.log(`\nGoreto is ready: ${urls.panel}\n`);
  if (options.phone)
    console.log(`On the phone, open ${urls.app.replace('http', 'exp')} in Expo Go.\n`);
  addCleanup(() => console.log('\nSaving data and stopping…'));

  // The emulator never fires scheduled functions.
  for (;;) {
    await runSweeps(context);
    await sleep(SWEEP_INTERVAL_MS);
  }
}

await runWithCleanup(runDevStack, 0);
