import { QueryClient } from '@tanstack/react-query';

/** Prefixes the key of everything that was read as the signed-in admin. */
export const SERVER_KEY = 'server';

// Offline, a request must fail visibly. By default it would pause, and run later unannounced.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the mounted server queries whose key starts with `keyPrefix`. */
export function refetchServerQueries(...keyPrefix: unknown[]): void {
  void queryClient.invalidateQueries({ queryKey: [SERVER_KEY, ...keyPrefix] });
}

export function removeServerQueries(): void {
  queryClient.removeQueries({ queryKey: [SERVER_KEY] });
}
