import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Serves `handler` on loopback until the test ends, and returns its URL. */
export async function startHttpServer(handler) {
  const server = express().use(express.json(), handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export const HTTP_FAILURES = [
  ['a stall', () => {}],
  ['HTTP 429', (_request, response) => response.status(429).json({ error: 'Too many requests' })],
  ['HTTP 503', (_request, response) => response.sendStatus(503)],
  ['a cut-off body', (_request, response) => response.type('json').send('{"choices": [')],
  ['a body of another shape', (_request, response) => response.json({ ok: true })],
];
