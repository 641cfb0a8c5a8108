import { resolveFromRoot } from './paths';
import { runCommand } from './runCommand';

export const EXPO_CLI = resolveFromRoot('node_modules/expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function exportExpoApp(
  projectDirectory: string,
  outputDirectory: string,
  args: string[],
): Promise<void> {
  return runCommand(
    process.execPath,
    [EXPO_CLI, 'export', '--output-dir', outputDirectory, ...args],
    {
      cwd: resolveFromRoot(projectDirectory),
      env: EXPO_ENVIRONMENT,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
