import type { Services } from '@goreto/backend/context';
import { createChatCompletionsModel } from '@goreto/backend/planning/chatCompletions';
import { createOpenMeteoSource } from '@goreto/backend/weather/openMeteo';
import { createRpcClient } from '../server/createRpcClient';
import { getUrls } from '../stack/addresses';
import type { StackConfig } from '../stack/environment';
import { createMovableClock } from '../standIns/clock';
import { WALLET_LIMITS } from '../standIns/wallet';

/** Functions run in several processes, so the stand-ins live in the dev server and are called over HTTP. */
export function createDevServices(config: StackConfig): Services {
  const publicUrls = getUrls(config.basePort, config.publicHost);
  const serverUrl = getUrls(config.basePort).panel;
  const { wallet, sms, push, mail } = createRpcClient(serverUrl);
  return {
    clock: createMovableClock(config.directory),
    settings: {
      functionsUrl: publicUrls.functions,
      appLinkPrefix: `${publicUrls.panel}/open-app.html#`,
      hashKey: 'development-only-hash-key',
    },
    wallet: { ...WALLET_LIMITS, start: wallet.start, lookup: wallet.lookup, refund: wallet.refund },
    sms: { send: sms.send },
    push: { send: push.send },
    mail: { send: mail.send },
    model: createChatCompletionsModel(
      config.realModel ?? {
        baseUrl: `${serverUrl}/model/v1`,
        modelName: 'stand-in',
        timeoutMs: 8000,
      },
    ),
    forecasts: createOpenMeteoSource({
      baseUrl: `${serverUrl}/forecast`,
      credit: 'Sample forecast',
    }),
  };
}
