import { ActionError, type Clock, type PushSender } from '@goreto/core';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { SmsService } from './accounts/SmsService';
import { createCollections, type Collections } from './database/collections';
import type { MailService } from './notices/MailService';
import type { PaymentProvider } from './payments/PaymentProvider';
import type { LanguageModel } from './planning/LanguageModel';
import type { Settings } from './settings';
import type { ForecastSource } from './weather/ForecastSource';

/** What an entry point hands in. */
export interface Services {
  clock: Clock;
  settings: Settings;
  wallet?: PaymentProvider;
  sms?: SmsService;
  push?: PushSender;
  mail?: MailService;
  model?: LanguageModel;
  forecasts?: ForecastSource;
}

/** The first argument of every handler, sweep and trigger. */
export interface Context extends Services {
  auth: Auth;
  db: Firestore;
  collections: Collections;
}

export function createContext(app: App, services: Services): Context {
  const db = getFirestore(app);
  return { ...services, auth: getAuth(app), db, collections: createCollections(db) };
}

export function requireService<Name extends keyof Services>(
  context: Services,
  name: Name,
): NonNullable<Services[Name]> {
  const service = context[name];
  if (!service) throw new ActionError('service_unavailable', { values: { context: name } });
  return service;
}
