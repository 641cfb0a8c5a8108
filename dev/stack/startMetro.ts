import path from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../scripts/expo';
import { resolveFromRoot } from '../../scripts/paths';
import { getPort, getUrls, LOOPBACK_HOST } from './addresses';
import { addCleanup } from './cleanup';
import type { StackConfig } from './environment';
import { SetupError } from './prerequisites';
import { startServerProcess } from './startServerProcess';

/** Starts the app's dev server, and resolves once its browser bundle has been built. */
export async function startMetro({ basePort, directory, publicHost }: StackConfig): Promise<void> {
  const logPath = path.join(directory, 'metro.log');
  const hostFlag = publicHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = startServerProcess({
    name: 'Metro',
    command: process.execPath,
    args: [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      hostFlag,
      '--port',
      String(getPort(basePort, 'app')),
    ],
    cwd: resolveFromRoot('dev/app'),
    env: {
      ...EXPO_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_PUBLIC_DEV_APP_URL: getUrls(basePort, publicHost).app,
    },
    logPath,
    readyPattern: /Waiting on/,
  });
  addCleanup(metro.stop);
  await metro.ready;

  const appUrl = getUrls(basePort).app;
  const html = await (await fetch(appUrl)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  const bundle = await fetch(`${appUrl}${bundlePath}`);
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new SetupError(`The app failed to bundle: see ${logPath}.`);
}
