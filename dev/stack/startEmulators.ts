import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { resolveFromRoot } from '../../scripts/paths';
import { getPort, PROJECT_ID, type PortName } from './addresses';
import { addCleanup } from './cleanup';
import type { StackConfig } from './environment';
import { startServerProcess } from './startServerProcess';

const EMULATOR_NAMES: PortName[] = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

/** The CLI reads rules only from inside the directory of its config. */
export function copyRules({ directory }: StackConfig): Promise<void> {
  return copyFile(resolveFromRoot('firestore.rules'), path.join(directory, 'firestore.rules'));
}

async function writeFirebaseConfig(config: StackConfig, host: string): Promise<void> {
  const getAddress = (name: PortName): object => ({ host, port: getPort(config.basePort, name) });
  const firebaseConfig = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(EMULATOR_NAMES.map((name) => [name, getAddress(name)])),
      firestore: {
        ...getAddress('firestore'),
        websocketPort: getPort(config.basePort, 'firestoreSocket'),
      },
      ui: { enabled: false },
      // Each test file has a project of its own.
      singleProjectMode: false,
    },
  };
  await writeFile(
    path.join(config.directory, 'firebase.json'),
    JSON.stringify(firebaseConfig, null, 2),
  );
  await copyRules(config);
}

export async function startEmulators(
  config: StackConfig,
  bindHost: string,
  keepsData: boolean,
): Promise<void> {
  const { directory } = config;
  await writeFirebaseConfig(config, bindHost);
  // The CLI finds a running hub through a file in the temporary directory, named by project id.
  const temporaryDirectory = path.join(directory, 'tmp');
  await mkdir(temporaryDirectory, { recursive: true });

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (keepsData) args.push('--export-on-exit', 'data');
  if (existsSync(path.join(directory, 'data'))) args.push('--import', 'data');

  const emulators = startServerProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args,
    cwd: directory,
    env: {
      TMPDIR: temporaryDirectory,
      // Without a cap, the emulator starts one worker process per concurrent request.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      npm_config_offline: 'true',
      NO_UPDATE_NOTIFIER: '1',
    },
    logPath: path.join(directory, 'emulators.log'),
    readyPattern: /All emulators ready/,
  });
  addCleanup(emulators.stop);
  await emulators.ready;
}
