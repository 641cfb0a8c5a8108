import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { exportNextSite } from '../../scripts/next';
import { resolveFromRoot } from '../../scripts/paths';
import { getPort, LOOPBACK_HOST } from './addresses';
import { addCleanup } from './cleanup';
import type { StackConfig } from './environment';

const SOURCE_DIRECTORIES = ['apps/admin/src', 'packages/client/src', 'packages/core/src'];

function getLastEditTime(): number {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(resolveFromRoot(directory), { recursive: true, encoding: 'utf8' }).map((name) =>
      resolveFromRoot(directory, name),
    ),
  );
  return Math.max(...sourcePaths.map((sourcePath) => statSync(sourcePath).mtimeMs));
}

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

  const app = express();
  if (isInteractive) {
    let buildStartedAt = 0;
    let latestBuild = Promise.resolve();
    app.use(async (request, _response, next) => {
      const isPageLoad = request.method === 'GET' && request.path.endsWith('/');
      if (isPageLoad && getLastEditTime() > buildStartedAt) {
        console.log('Building the staff site…');
        buildStartedAt = Date.now();
        // Builds run one at a time. After a failed one, the next page load builds again.
        latestBuild = latestBuild.then(buildSite, buildSite);
        latestBuild.catch(() => (buildStartedAt = 0));
      }
      await latestBuild;
      next();
    });
  } else {
    await buildSite();
  }
  app.use(express.static(exportDirectory));
  await once(app.listen(getPort(config.basePort, 'staff'), LOOPBACK_HOST), 'listening');
}
