import { PAISA_PER_POINT, REFERRAL_POINTS, type Booking, type User } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { readRecords, requireRecord } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { addNotice } from '../notices/addNotice';
import { computeKeyedHash } from '../security/hashes';
import { addPointsEntry, getPointsEntryId } from './addPointsEntry';

/** Keyed hashes of the user's sign-in phone and Google account, which outlive an erasure. */
async function listIdentityHashes(context: Context, userId: string): Promise<string[]> {
  const [account] = (await context.auth.getUsers([{ uid: userId }])).users;
  const providerIds = account?.providerData.map(({ uid }) => uid) ?? [];
  const identities = new Set([...providerIds, account?.phoneNumber ?? userId]);
  return [...identities].map((identity) =>
    computeKeyedHash(context.settings, 'referral', identity),
  );
}

/** Reads, then writes. */
async function awardReferral(
  context: Context,
  transaction: Transaction,
  traveller: User,
  booking: Booking,
  identityHashes: string[],
): Promise<void> {
  const { pointsEntries, referralClaims, users } = context.collections;
  const referrerId = traveller.referredBy;
  if (!referrerId || referrerId === traveller.id || referrerId === booking.operatorId) return;

  const earlierTrips = await transaction.get(
    pointsEntries.where('userId', '==', traveller.id).where('reason', '==', 'booking').limit(1),
  );
  const claimReferences = identityHashes.map((hash) => referralClaims.doc(hash));
  const [referrer, ...claims] = await readRecords(transaction, [
    users.doc(referrerId),
    ...claimReferences,
  ]);
  if (!earlierTrips.empty || !referrer || claims.some(Boolean)) return;

  for (const reference of claimReferences) transaction.create(reference, { isClaimed: true });
  addPointsEntry(context, transaction, {
    userId: referrerId,
    delta: REFERRAL_POINTS,
    reason: 'referral',
    refId: booking.id,
  });
  addNotice(context, transaction, {
    userId: referrerId,
    key: 'account.referral_earned',
    values: { points: REFERRAL_POINTS },
    link: 'rewards',
    topic: 'bookings',
  });
}

/** Credits a completed booking's points and referral, once however often it is called. */
export async function awardPoints(
  context: Context,
  { id: bookingId, travellerId: userId }: Booking,
): Promise<void> {
  const { bookings, pointsEntries, users } = context.collections;
  const identityHashes = await listIdentityHashes(context, userId);
  await runQueuedTransaction(context, `users/${userId}`, async (transaction) => {
    const booking = await requireRecord(bookings.doc(bookingId), transaction);
    const [existingEntry, traveller] = await readRecords(transaction, [
      pointsEntries.doc(getPointsEntryId('booking', bookingId)),
      users.doc(userId),
    ]);
    if (existingEntry || !traveller || booking.status !== 'completed') return;

    await awardReferral(context, transaction, traveller, booking, identityHashes);
    const points = Math.floor(booking.totalPaisa / PAISA_PER_POINT);
    addPointsEntry(context, transaction, {
      userId,
      delta: points,
      reason: 'booking',
      refId: bookingId,
    });
    addNotice(context, transaction, {
      userId,
      key: 'account.points_earned',
      values: { points, title: booking.trip.title },
      link: 'rewards',
      topic: 'bookings',
    });
  });
}
