// `npm test` runs every suite on one stack. `npm test -- <suite> [runner arguments]` runs one.
import { runWithCleanup } from '../dev/stack/cleanup';
import { SetupError } from '../dev/stack/prerequisites';
import { serveAppExport } from '../dev/stack/serveExport';
import { serveStaffExport } from '../dev/stack/serveStaffExport';
import { startTemporaryStack } from '../dev/stack/startStack';
import { resolveFromRoot } from '../scripts/paths';
import { runCommand } from '../scripts/runCommand';
import { findChromium } from './support/chromium';
import { assertIndexesDeclared } from './support/indexUsage';

async function runInBrowser(config, siteServers, args) {
  if (!findChromium())
    throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  await Promise.all(siteServers.map((serveSite) => serveSite(config)));
  await runCommand('playwright', ['test', ...args]);
}

const SUITES = {
  server: (_config, args) => runCommand('vitest', ['run', ...args]),
  app: (_config, args) => runCommand('jest', args, { cwd: resolveFromRoot('apps/mobile') }),
  journeys: (config, args) =>
    runInBrowser(config, [serveAppExport], [...args, '--project=journeys']),
  staff: (config, args) => runInBrowser(config, [serveStaffExport], [...args, '--project=staff']),
  screens: (config, args) =>
    runInBrowser(
      config,
      [serveAppExport, serveStaffExport],
      args.length > 0 ? args : ['--project=screens-*'],
    ),
};

await runWithCleanup(async () => {
  const [suiteName, ...args] = process.argv.slice(2);
  if (suiteName && !(suiteName in SUITES)) {
    throw new SetupError(
      `Unknown suite "${suiteName}": use one of ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  const { config } = await startTemporaryStack('test');
  for (const name of suiteName ? [suiteName] : ['server', 'app', 'journeys', 'staff']) {
    await SUITES[name](config, args);
  }
  await assertIndexesDeclared({ allowsEmptyReport: Boolean(suiteName) });
});
