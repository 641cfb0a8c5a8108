import type { Notice } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

type NewNotice = Pick<Notice, 'userId' | 'key' | 'link'> &
  Partial<Pick<Notice, 'values' | 'topic' | 'pendingChannels'>>;

/** Stores a notice with the change that causes it. A trigger pushes and mails it afterwards. */
export function addNotice(context: Context, transaction: Transaction, notice: NewNotice): void {
  const reference = context.collections.notices.doc();
  transaction.create(reference, {
    id: reference.id,
    values: {},
    topic: null,
    pendingChannels: ['push'],
    isRead: false,
    createdAt: context.clock.now(),
    ...notice,
  });
}
