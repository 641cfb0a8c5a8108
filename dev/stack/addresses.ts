import { FUNCTIONS_REGION } from '@goreto/core/startup';

/** The `demo-` prefix stops the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-goreto';
export const LOOPBACK_HOST = '127.0.0.1';

// prettier-ignore
export const PORT_NAMES = [
  'panel', 'app', 'staff', 'auth', 'firestore', 'firestoreSocket', 'functions', 'hub', 'logging', 'eventarc', 'tasks',
] as const;

export type PortName = (typeof PORT_NAMES)[number];

/** A stack uses consecutive ports from `basePort`, so several stacks can run side by side. */
export function getPort(basePort: number, name: PortName): number {
  return basePort + PORT_NAMES.indexOf(name);
}

export type StackUrls = Record<
  'panel' | 'app' | 'staff' | 'auth' | 'firestore' | 'functions',
  string
>;

export function getUrls(basePort: number, host = LOOPBACK_HOST): StackUrls {
  const getOrigin = (name: PortName): string => `http://${host}:${getPort(basePort, name)}`;
  return {
    panel: getOrigin('panel'),
    app: getOrigin('app'),
    staff: getOrigin('staff'),
    auth: getOrigin('auth'),
    firestore: getOrigin('firestore'),
    functions: `${getOrigin('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

/** The URLs of the stack whose server `name` is at `url`. */
export function deriveUrls(name: PortName, url: string): StackUrls {
  const { hostname, port } = new URL(url);
  return getUrls(Number(port) - PORT_NAMES.indexOf(name), hostname);
}
