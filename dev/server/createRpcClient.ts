import type { DevApi } from './createDevApi';

type RemoteService<Service> = {
  [Name in keyof Service]: Service[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

export type RpcClient = { [Name in keyof DevApi]: RemoteService<DevApi[Name]> };

async function callMethod(url: string, args: unknown[]): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(args),
  });
  const { result, error } = (await response.json()) as { result?: unknown; error?: string };
  if (!response.ok) throw new Error(error);
  return result;
}

function createProxy(getProperty: (name: string) => unknown): unknown {
  return new Proxy({}, { get: (_target, name) => getProperty(String(name)) });
}

/** `client.wallet.lookup(payment)` runs that method in the dev server. */
export function createRpcClient(panelUrl: string): RpcClient {
  return createProxy((service) =>
    createProxy(
      (method) =>
        (...args: unknown[]) =>
          callMethod(`${panelUrl}/rpc/${service}/${method}`, args),
    ),
  ) as RpcClient;
}
