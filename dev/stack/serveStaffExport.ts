import { once } from 'node:events';
import { watch } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { exportNextSite } from '../../scripts/next';
import { resolveFromRoot } from '../../scripts/paths';
import { getPort, LOOPBACK_HOST } from './addresses';
import { addCleanup } from './cleanup';
import type { StackConfig } from './environment';

const SOURCE_DIRECTORIES = ['apps/admin/src', 'packages/client/src', 'packages/core/src'];

/**
 * Builds and serves the staff site. An interactive stack builds it on the first request, and again
 * on the first page load after an edit. `next dev` is not used, because it queries the npm registry.
 */
export async function serveStaffExport(config: StackConfig, isInteractive = false): Promise<void> {
  // Each stack serves a copy, so that another stack's build cannot replace its files.
  const exportDirectory = path.join(config.directory, 'staff');
  addCleanup(() => rm(exportDirectory, { recursive: true, force: true }));
  const buildSite = async (): Promise<void> =>
    cp(await exportNextSite('dev/staff'), exportDirectory, { recursive: true });

  let isStale = isInteractive;
  let latestBuild = Promise.resolve();
  if (isInteractive) {
    for (const directory of SOURCE_DIRECTORIES)
      watch(resolveFromRoot(directory), { recursive: true }, () => (isStale = true));
  } else {
    await buildSite();
  }

  const server = express()
    .use(async (request, _response, next) => {
      if (isStale && request.get('Sec-Fetch-Dest') !== 'empty') {
        isStale = false;
        latestBuild = latestBuild.then(buildSite, buildSite);
      }
      await latestBuild;
      next();
    })
    .use(express.static(exportDirectory))
    .listen(getPort(config.basePort, 'staff'), LOOPBACK_HOST);
  await once(server, 'listening');
}
