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
  await Promise.all(siteServers.map((serveSite) => serveSite(config)));
  await runCommand('playwright', ['test', ...args]);
}

const SUITES = {
  server: (_config, args) => runCommand('vitest', ['run', ...args]),
  app: (_config, args) => runCommand('jest', args, { cwd: resolveFromRoot('apps/mobile') }),
  journeys: (config, args) =>
    runInBrowser(config, [serveAppExport], [...args, '--project=journeys']),
  record: (config) => runInBrowser(config, [serveAppExport], ['--project=record']),
  staff: (config, args) => runInBrowser(config, [serveStaffExport], [...args, '--project=staff']),
  screens: (config, args) =>
    runInBrowser(
      config,
      [serveAppExport, serveStaffExport],
      args.length > 0 ? args : ['--project=screens-*'],
    ),
};

async function runAllSuites(config) {
  // Server tests use emulator projects of their own, so they can run beside the app's tests.
  await Promise.all([
    SUITES.server(config, []),
    SUITES.app(config, []),
    serveAppExport(config).then(() => serveStaffExport(config)),
  ]);
  await runInBrowser(config, [], ['--project=journeys', '--project=staff']);
}

await runWithCleanup(async () => {
  const [suiteName, ...args] = process.argv.slice(2);
  if (suiteName && !(suiteName in SUITES)) {
    throw new SetupError(
      `Unknown suite "${suiteName}": use one of ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  if (suiteName !== 'server' && suiteName !== 'app' && !findChromium())
    throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  // The JVM's optimising compiler would take half of the Firestore emulator's processor time.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';
  const { config } = await startTemporaryStack('test');
  await (suiteName ? SUITES[suiteName](config, args) : runAllSuites(config));
  await assertIndexesDeclared({ allowsEmptyReport: Boolean(suiteName) });
});
