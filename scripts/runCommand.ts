import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command to completion, and throws when it exits with a non-zero code. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}
