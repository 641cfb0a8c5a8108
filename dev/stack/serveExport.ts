import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { exportExpoApp } from '../../scripts/expo';
import { getPort, LOOPBACK_HOST } from './addresses';
import { addCleanup } from './cleanup';
import type { StackConfig } from './environment';

/** Serves a static export, answering unknown paths with its index page. */
export async function serveDirectory(directory: string, port: number): Promise<void> {
  const server = express()
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
}

export async function serveAppExport({ directory, basePort }: StackConfig): Promise<void> {
  const exportDirectory = path.join(directory, 'app');
  addCleanup(() => rm(exportDirectory, { recursive: true, force: true }));
  await exportExpoApp('dev/app', exportDirectory, ['-p', 'web']);
  await serveDirectory(exportDirectory, getPort(basePort, 'app'));
}
