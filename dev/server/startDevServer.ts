import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Context } from '@goreto/backend/context';
import { toNepalDate } from '@goreto/core';
import express from 'express';
import { WebSocketServer } from 'ws';
import { resolveFromRoot } from '../../scripts/paths';
import { getPort, getUrls } from '../stack/addresses';
import type { StackConfig } from '../stack/environment';
import { createForecastReply } from '../standIns/forecast';
import { createDevApi } from './createDevApi';
import type { DevEvent } from './events';
import { renderPanelControls, renderPanelPage } from './panel';
import { createWalletRouter } from './walletPage';

type MethodTable = Record<string, Record<string, (...args: unknown[]) => unknown>>;

/** Serves the dev panel, the stand-ins and their pages. */
export async function startDevServer(
  config: StackConfig,
  context: Context,
  bindHost: string,
): Promise<void> {
  const app = express();
  // No idle timeout, which would race with the functions' reuse of a connection.
  const server = createServer({ keepAliveTimeout: 0 }, app);
  const sockets = new WebSocketServer({ server });
  const broadcast = (event: DevEvent): void =>
    sockets.clients.forEach((socket) => socket.send(JSON.stringify(event)));
  const api = createDevApi(config, context, broadcast);
  const urls = getUrls(config.basePort, config.publicHost);
  sockets.on('connection', () => broadcast({ type: 'clock', offsetMs: api.clock.getOffsetMs() }));

  app.post('/rpc/:service/:method', express.json(), async ({ params, body }, response) => {
    try {
      const service = (api as unknown as MethodTable)[params.service];
      const method = service?.[params.method];
      if (!method) throw new Error(`Unknown method ${params.service}.${params.method}`);
      response.json({ result: await method.apply(service, body) });
    } catch (error) {
      response.status(500).json({ error: String(error) });
    }
    broadcast({ type: 'stateChanged' });
  });
  app.get('/', (_request, response) => response.send(renderPanelPage(urls)));
  app.get('/controls', (_request, response) =>
    response.send(renderPanelControls(api, urls, config.realModel?.baseUrl)),
  );
  app.get('/login/:site/:userId', async ({ params }, response) => {
    const siteUrl = params.site === 'staff' ? urls.staff : urls.app;
    response.redirect(
      `${siteUrl}/?loginToken=${await context.auth.createCustomToken(params.userId)}`,
    );
  });
  app.get('/forecast/v1/forecast', ({ query }, response) =>
    response.json(createForecastReply(query, toNepalDate(api.clock.now()))),
  );
  app.use('/model/v1', api.model.createRouter());
  app.use('/wallet', createWalletRouter(api.wallet));
  app.use(express.static(resolveFromRoot('dev/server/public')));
  app.use(express.static(resolveFromRoot('apps/mobile/assets')));
  app.use(
    '/fonts',
    express.static(resolveFromRoot('node_modules/@fontsource-variable'), {
      setHeaders: (response) => response.setHeader('Access-Control-Allow-Origin', '*'),
    }),
  );

  await once(server.listen(getPort(config.basePort, 'panel'), bindHost), 'listening');
}
