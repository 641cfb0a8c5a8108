import type { GoretoClient } from '@goreto/client';
import type { Clock, PushReceiver } from '@goreto/core';
import type { DeviceServices } from './device/types';
import type { Company } from './settings';

/** What an entry point hands in. */
export interface AppServices extends DeviceServices {
  clock: Clock;
  company: Company;
  functionsUrl: string;
  /** Without it, notices still arrive in the app. */
  push?: PushReceiver;
  /** Loads Firebase. Called after the first frame, so the saved Home never waits for it. */
  connect(): Promise<GoretoClient>;
}

let services: AppServices | undefined;

export function setServices(appServices: AppServices): void {
  services = appServices;
}

export function getServices(): AppServices {
  if (!services) throw new Error('getServices was called before createApp');
  return services;
}
