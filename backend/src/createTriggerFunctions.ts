import {
  onDocumentCreated,
  onDocumentUpdated,
  type QueryDocumentSnapshot,
} from 'firebase-functions/firestore';
import type { Context } from './context';
import { logFailure } from './logFailure';
import { TRIGGERS, type Trigger } from './triggers';

function createTriggerFunction(
  collectionName: string,
  trigger: Trigger<unknown>,
  getContext: () => Context,
): unknown {
  async function runTrigger(
    after?: QueryDocumentSnapshot,
    before?: QueryDocumentSnapshot,
  ): Promise<void> {
    if (!after) return;
    try {
      await trigger.run(getContext(), { ...after.data(), id: after.id }, before?.data());
    } catch (error) {
      logFailure(`${collectionName} trigger`, error, { recordId: after.id });
      // Failing causes the retry. The runtime logs this error, so it must not be the original.
      throw new Error(`The ${collectionName} trigger failed for ${after.id}`);
    }
  }
  const options = { document: `${collectionName}/{id}`, retry: true, timeoutSeconds: 540 };
  return trigger.event === 'created'
    ? onDocumentCreated(options, ({ data }) => runTrigger(data))
    : onDocumentUpdated(options, ({ data }) => runTrigger(data?.after, data?.before));
}

export function createTriggerFunctions(getContext: () => Context): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(TRIGGERS).map(([name, trigger]) => [
      `${name}Trigger`,
      createTriggerFunction(name, trigger, getContext),
    ]),
  );
}
