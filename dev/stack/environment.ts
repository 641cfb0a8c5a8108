import { getPort, LOOPBACK_HOST } from './addresses';

export interface StackConfig {
  basePort: number;
  /** Holds the stack's generated config, logs and data. */
  directory: string;
  /** The host in the URLs that browsers and phones open. */
  publicHost: string;
  /** A model server to use instead of the stand-in. */
  realModel?: { baseUrl: string; modelName: string; apiKey?: string };
}

/** Points this process and its children at the stack. */
export function applyStackEnvironment(config: StackConfig): void {
  const { basePort } = config;
  Object.assign(process.env, {
    GORETO_STACK: JSON.stringify(config),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort(basePort, 'firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort(basePort, 'auth')}`,
    // Keeps Google's libraries from looking for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${getPort(basePort, 'panel')}`,
  });
}

export function readStackConfig(): StackConfig {
  const serializedConfig = process.env.GORETO_STACK;
  if (!serializedConfig)
    throw new Error('GORETO_STACK is not set; run this through "npm test" or "npm run dev"');
  return JSON.parse(serializedConfig) as StackConfig;
}
