import type { GoretoClient, Unsubscribe } from '@goreto/client';
import { getServices, type AppServices } from '../services';
import { useConnectivity } from './connectivity';
import { waitForNextFrame } from './waitForNextFrame';

const clients = new WeakMap<AppServices, Promise<GoretoClient>>();

export function getClient(): Promise<GoretoClient> {
  const services = getServices();
  const client = clients.get(services) ?? waitForNextFrame().then(() => services.connect());
  clients.set(services, client);
  return client;
}

export async function reconnectClient(): Promise<void> {
  await (await getClient()).reconnect();
}

export function reconnectIfUnreachable(): void {
  if (!useConnectivity.getState().isReachable) void reconnectClient();
}

export const callAction: GoretoClient['callAction'] = async (action, input) => {
  const output = await (await getClient()).callAction(action, input);
  // Screens learn of the change through listeners, which may still be in their backoff.
  reconnectIfUnreachable();
  return output;
};

/** Subscribes once the client has loaded, unless the result has been called by then. */
export function subscribeWithClient(subscribe: (client: GoretoClient) => Unsubscribe): Unsubscribe {
  let isActive = true;
  let unsubscribe: Unsubscribe | undefined;
  void getClient().then((client) => {
    if (isActive) unsubscribe = subscribe(client);
  });
  return () => {
    isActive = false;
    unsubscribe?.();
  };
}
