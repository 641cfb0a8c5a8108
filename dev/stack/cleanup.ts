import { SetupError } from './prerequisites';

const cleanupTasks: (() => unknown)[] = [];
let isExiting = false;

export function addCleanup(task: () => unknown): void {
  cleanupTasks.push(task);
}

async function cleanUpAndExit(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (const task of cleanupTasks.reverse()) await task();
  process.exit(exitCode);
}

/** Runs a script, then the cleanup tasks in reverse order, also after a failure or Ctrl-C. */
export async function runWithCleanup(
  script: () => Promise<unknown>,
  interruptExitCode = 130,
): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void cleanUpAndExit(interruptExitCode));
  }
  try {
    await script();
    await cleanUpAndExit(0);
  } catch (error) {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
    await cleanUpAndExit(1);
  }
}
