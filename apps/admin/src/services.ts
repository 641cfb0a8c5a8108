import type { GoretoClient } from '@goreto/client';
import type { Clock } from '@goreto/core';
import { createContext, use } from 'react';

/** What an entry point hands in. */
export interface StaffServices {
  client: GoretoClient;
  clock: Clock;
  /** Also resolves when the user closes Google's window without choosing an account. */
  signInWithGoogle(): Promise<void>;
}

export const ServicesContext = createContext<StaffServices | null>(null);

export function useServices(): StaffServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
