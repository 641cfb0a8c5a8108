import { createLazyGetter, FUNCTIONS_REGION, type CallableName } from '@goreto/core';
import { initializeApp } from 'firebase-admin/app';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { handleCallable } from './actions/handleCallable';
import { createContext, type Services } from './context';
import { createTriggerFunctions } from './createTriggerFunctions';
import { serveFile } from './files/serveFile';
import { serveWalletRequest } from './payments/serveWalletRequest';
import { runSweeps } from './runSweeps';

/** Bounds the bill. An instance serves 80 requests at once. */
const MAX_INSTANCES = 20;

/**
 * Builds every deployed function. `createServices` runs on the first request, because secrets
 * are not available while the CLI discovers the functions.
 */
export function createFunctions(
  createServices: () => Services,
  options: GlobalOptions = {},
): Record<string, unknown> {
  setGlobalOptions({
    region: FUNCTIONS_REGION,
    maxInstances: MAX_INSTANCES,
    memory: '512MiB',
    ...options,
  });
  const app = initializeApp();
  const getContext = createLazyGetter(() => createContext(app, createServices()));
  const createCallable = (name: CallableName): unknown =>
    onCall((request) => handleCallable(getContext(), name, request));

  return {
    account: createCallable('account'),
    catalogue: createCallable('catalogue'),
    bookings: createCallable('bookings'),
    planning: createCallable('planning'),
    staff: createCallable('staff'),
    ...createTriggerFunctions(getContext),
    files: onRequest({ cors: true }, (request, response) =>
      serveFile(getContext(), request, response),
    ),
    wallet: onRequest((request, response) => serveWalletRequest(getContext(), request, response)),
    sweep: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540 }, () =>
      runSweeps(getContext()),
    ),
  };
}
