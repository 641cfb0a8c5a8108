import { resolveFromRoot } from './paths';
import { runCommand } from './runCommand';

const NEXT_CLI = resolveFromRoot('node_modules/next/dist/bin/next');

/** Builds the static export of `projectDirectory`, and returns its output directory. */
export async function exportNextSite(projectDirectory: string): Promise<string> {
  await runCommand(process.execPath, [NEXT_CLI, 'build'], {
    cwd: resolveFromRoot(projectDirectory),
    env: { NEXT_TELEMETRY_DISABLED: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return resolveFromRoot(projectDirectory, 'out');
}
