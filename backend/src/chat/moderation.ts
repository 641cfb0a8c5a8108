import { ActionError, getPartyName } from '@goreto/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import { queryRecords } from '../database/readRecords';
import { sweepQuery } from '../database/sweepQuery';
import { fileReport } from '../reviews/reports';
import { queryMessages, queryThreadsBetween, requireOwnThread } from './threadQueries';

const REPORTED_MESSAGE_COUNT = 20;

/** Applies to every thread between the two people. */
export const setThreadBlocked: Handler<'account.setThreadBlocked'> = async (
  context,
  input,
  caller,
) => {
  const thread = await requireOwnThread(context, input.threadId, caller.id);
  const blockedBy = input.isBlocked
    ? FieldValue.arrayUnion(caller.id)
    : FieldValue.arrayRemove(caller.id);
  const failureCount = await sweepQuery(
    'setThreadBlocked',
    queryThreadsBetween(context, thread),
    ({ id }) => context.collections.threads.doc(id).update({ blockedBy }),
  );
  if (failureCount > 0) throw new ActionError('internal');
};

export const reportThread: Handler<'account.reportThread'> = async (
  context,
  { threadId, reason },
  caller,
) => {
  const thread = await requireOwnThread(context, threadId, caller.id);
  const messages = await queryRecords(
    queryMessages(context, threadId).orderBy('sentAt', 'desc').limit(REPORTED_MESSAGE_COUNT),
  );
  await fileReport(context, caller.id, {
    kind: 'thread',
    subjectId: threadId,
    userIds: [thread.travellerId, thread.operatorId],
    title: thread.title,
    reason,
    excerpts: messages
      .reverse()
      .map(({ senderId, body }) => ({ authorName: getPartyName(thread, senderId), text: body })),
  });
};
