import { ActionError, type StoredMessage, type Thread } from '@goreto/core';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';

export async function requireOwnThread(
  context: Context,
  threadId: string,
  userId: string,
): Promise<Thread> {
  const thread = await requireRecord(context.collections.threads.doc(threadId));
  if (thread.travellerId !== userId && thread.operatorId !== userId)
    throw new ActionError('not_found');
  return thread;
}

export function queryThreadsBetween(
  context: Context,
  { travellerId, operatorId }: Pick<Thread, 'travellerId' | 'operatorId'>,
): Query<Thread> {
  return context.collections.threads
    .where('travellerId', '==', travellerId)
    .where('operatorId', '==', operatorId);
}

export function queryMessages(context: Context, threadId: string): Query<StoredMessage> {
  return context.collections.messages.where('threadId', '==', threadId);
}

export function queryUnreadMessages(
  context: Context,
  threadId: string,
  senderId: string,
): Query<StoredMessage> {
  return queryMessages(context, threadId)
    .where('senderId', '==', senderId)
    .where('readAt', '==', null);
}
