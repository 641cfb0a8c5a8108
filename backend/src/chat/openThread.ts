import { ActionError, DAY_MS, type Thread, type User } from '@goreto/core';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { queryRecords, requireRecord } from '../database/readRecords';
import { deriveId } from '../security/hashes';
import { consumeQuota } from '../security/quotas';
import { queryThreadsBetween } from './threadQueries';

const NEW_THREAD_QUOTA = { name: 'newThreads', limit: 100, windowMs: DAY_MS };

type Subject = Omit<Thread, 'lastMessagePreview' | 'lastMessageAt' | 'unreadCounts' | 'blockedBy'>;

async function getBookingSubject(
  context: Context,
  bookingId: string,
  user: User,
): Promise<Subject> {
  const { travellerId, operatorId, listingId, travellerName, trip } = await requireRecord(
    context.collections.bookings.doc(bookingId),
  );
  const { title, photoId, operatorName } = trip;
  // An erased party has an empty name.
  if (![travellerId, operatorId].includes(user.id) || !travellerName || !operatorName)
    throw new ActionError('not_found');
  return {
    id: bookingId,
    bookingId,
    travellerId,
    operatorId,
    listingId,
    title,
    photoId,
    travellerName,
    operatorName,
  };
}

async function getListingSubject(
  context: Context,
  listingId: string,
  user: User,
): Promise<Subject> {
  const { status, operatorId, operatorName, title, photos } = await requireRecord(
    context.collections.listings.doc(listingId),
  );
  if (status !== 'published') throw new ActionError('listing_unavailable');
  if (operatorId === user.id) throw new ActionError('own_listing');
  return {
    id: deriveId('thread', user.id, listingId),
    bookingId: null,
    travellerId: user.id,
    operatorId,
    listingId,
    title,
    photoId: photos[0] ?? null,
    travellerName: user.name,
    operatorName,
  };
}

export const openThread: Handler<'account.openThread'> = async (context, input, user) => {
  const subject =
    'bookingId' in input
      ? await getBookingSubject(context, input.bookingId, user)
      : await getListingSubject(context, input.listingId, user);
  const reference = context.collections.threads.doc(subject.id);
  if ((await reference.get()).exists) return { threadId: subject.id };

  await consumeQuota(context, NEW_THREAD_QUOTA, user.id);
  await context.db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    // A block is between two people, so a new thread inherits it.
    const [sibling] = await queryRecords(
      queryThreadsBetween(context, subject).limit(1),
      transaction,
    );
    transaction.create(reference, {
      ...subject,
      lastMessagePreview: '',
      lastMessageAt: null,
      unreadCounts: {},
      blockedBy: sibling?.blockedBy ?? [],
    });
  });
  return { threadId: subject.id };
};
