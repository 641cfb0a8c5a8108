import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Clock } from '@goreto/core';

export interface MovableClock extends Clock {
  getOffsetMs(): number;
  advance(durationMs: number): void;
}

/** Real time plus an offset. The offset is a file, so that every process reads the same clock. */
export function createMovableClock(directory: string): MovableClock {
  const offsetPath = path.join(directory, 'clock-offset');
  const getOffsetMs = (): number =>
    existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0;
  return {
    getOffsetMs,
    now: () => Date.now() + getOffsetMs(),
    advance(durationMs) {
      writeFileSync(`${offsetPath}.tmp`, String(getOffsetMs() + durationMs));
      renameSync(`${offsetPath}.tmp`, offsetPath);
    },
  };
}
