import type { OutgoingMessage } from '@goreto/client';
import { hasErrorCode } from '@goreto/core';
import { randomUUID } from 'expo-crypto';
import { getClient } from '../data/client';
import { createSavedStore } from '../offline/createSavedStore';
import { getCurrentUserId } from './session';

const RETRY_DELAY_MS = 3000;
/** A sent message stays this long, so that it does not vanish before the thread's listener has it. */
const SENT_RETENTION_MS = 5000;

export interface QueuedMessage extends OutgoingMessage {
  /** An `attempted` message may already be on the server. A `refused` one can never be delivered. */
  state: 'queued' | 'attempted' | 'sent' | 'refused';
}

const store = createSavedStore<QueuedMessage[]>('outbox', []);

/** The user whose queue is being sent. One loop at a time keeps the order. */
let flushingUserId: string | undefined;

export const useOutbox = store.useValue;

export function removeQueuedMessage(clientId: string): void {
  store.update((messages) => messages.filter((message) => message.clientId !== clientId));
}

function setState(clientId: string, state: QueuedMessage['state']): void {
  store.update((messages) =>
    messages.map((message) => (message.clientId === clientId ? { ...message, state } : message)),
  );
}

async function deliverMessage(message: QueuedMessage): Promise<void> {
  const { chat } = await getClient();
  try {
    setState(message.clientId, 'attempted');
    if (message.state === 'queued' || !(await chat.isMessageStored(message)))
      await chat.sendMessage(message);
    setState(message.clientId, 'sent');
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    setState(message.clientId, 'refused');
  }
}

function findNextMessage(userId: string): QueuedMessage | undefined {
  return store
    .getValue()
    .find(
      ({ senderId, state }) => senderId === userId && (state === 'queued' || state === 'attempted'),
    );
}

export async function flushOutbox(): Promise<void> {
  const userId = getCurrentUserId();
  if (!userId || flushingUserId === userId) return;
  flushingUserId = userId;
  try {
    for (let message = findNextMessage(userId); message; message = findNextMessage(userId))
      await deliverMessage(message);
  } catch {
    setTimeout(flushOutbox, RETRY_DELAY_MS);
  } finally {
    if (flushingUserId === userId) flushingUserId = undefined;
  }
  for (const { clientId, state } of store.getValue()) {
    if (state === 'sent') setTimeout(() => removeQueuedMessage(clientId), SENT_RETENTION_MS);
  }
}

/** Saves the message on the phone first, so that it survives a restart. */
export function enqueueMessage(message: Omit<OutgoingMessage, 'clientId'>): void {
  store.update((messages) => [
    ...messages,
    { ...message, clientId: randomUUID(), state: 'queued' },
  ]);
  void flushOutbox();
}
