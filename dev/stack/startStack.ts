import { watch } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createContext, type Context } from '@goreto/backend/context';
import { initializeApp } from 'firebase-admin/app';
import { bundleFunctions, watchFunctions } from '../../scripts/bundleFunctions';
import { resolveFromRoot } from '../../scripts/paths';
import { createDevServices } from '../functions/createDevServices';
import { startDevServer } from '../server/startDevServer';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { addCleanup } from './cleanup';
import { applyStackEnvironment, type StackConfig } from './environment';
import { assertPrerequisites, findFreeBasePort } from './prerequisites';
import { copyRules, startEmulators } from './startEmulators';

const DEV_FUNCTIONS_ENTRY = 'dev/functions/index.cts';

/** Starts the emulators and the stand-ins. An interactive stack keeps its data and reloads on edits. */
export async function startStack(
  config: StackConfig,
  isInteractive = false,
  functionsEntry = DEV_FUNCTIONS_ENTRY,
): Promise<Context> {
  assertPrerequisites();
  applyStackEnvironment(config);
  await mkdir(config.directory, { recursive: true });
  const bindHost = config.publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';

  const functionsDirectory = path.join(config.directory, 'functions');
  await bundleFunctions(functionsEntry, functionsDirectory);
  if (isInteractive) {
    addCleanup(await watchFunctions(functionsEntry, functionsDirectory));
    watch(resolveFromRoot('firestore.rules'), () => void copyRules(config));
  }

  const context = createContext(
    initializeApp({ projectId: PROJECT_ID }),
    createDevServices(config),
  );
  await startDevServer(config, context, bindHost);
  await startEmulators(config, bindHost, isInteractive);

  return context;
}

/** A stack on free ports with no data, for tests and benchmarks. Only its logs are left behind. */
export async function startTemporaryStack(
  name: string,
  functionsEntry?: string,
): Promise<{ config: StackConfig; context: Context }> {
  const basePort = await findFreeBasePort();
  const directory = resolveFromRoot('.dev', name, String(basePort));
  await rm(directory, { recursive: true, force: true });
  addCleanup(() => rm(path.join(directory, 'functions'), { recursive: true, force: true }));
  const config = { basePort, directory, publicHost: LOOPBACK_HOST };
  return { config, context: await startStack(config, false, functionsEntry) };
}
