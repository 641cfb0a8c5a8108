import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { SetupError } from './prerequisites';

interface ServerProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string;
  args: string[];
  logPath: string;
  readyPattern: RegExp;
}

export interface ServerProcess {
  ready: Promise<void>;
  stop(): Promise<void>;
}

export function startServerProcess(options: ServerProcessOptions): ServerProcess {
  // Detached, so that Ctrl-C reaches only the parent. A second SIGINT would abort the data export.
  const child = spawn(options.command, options.args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  const interrupt = (): boolean => child.kill('SIGINT');
  process.once('exit', interrupt);

  const log = createWriteStream(options.logPath);
  const ready = new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if (options.readyPattern.test(chunk.toString())) resolve();
      });
    }
    const failure = new SetupError(
      `${options.name} exited before becoming ready: see ${options.logPath}.`,
    );
    exited.then(() => reject(failure), reject);
  });

  return {
    ready,
    async stop() {
      process.off('exit', interrupt);
      interrupt();
      await exited;
    },
  };
}
