import { ActionError, DAY_MS, MAX_REDEMPTIONS_PER_YEAR } from '@goreto/core';
import type { Handler } from '../actions/types';
import { queryRecords, readRecords } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { deriveId } from '../security/hashes';
import { addPointsEntry } from './addPointsEntry';

const YEAR_MS = 365 * DAY_MS;

export const redeemReward: Handler<'account.redeemReward'> = (
  context,
  { rewardId, requestId },
  { id: userId },
) =>
  runQueuedTransaction(context, `users/${userId}`, async (transaction) => {
    const { rewards, users, vouchers } = context.collections;
    const id = deriveId(userId, requestId);
    const [existingVoucher, user, reward] = await readRecords(transaction, [
      vouchers.doc(id),
      users.doc(userId),
      rewards.doc(rewardId),
    ]);
    if (existingVoucher) return existingVoucher;
    if (!user || !reward) throw new ActionError('not_found');
    if (user.pointsBalance < reward.costPoints) throw new ActionError('not_enough_points');

    const now = context.clock.now();
    const recentVouchers = vouchers
      .where('userId', '==', userId)
      .where('createdAt', '>', now - YEAR_MS)
      .limit(MAX_REDEMPTIONS_PER_YEAR);
    if ((await queryRecords(recentVouchers, transaction)).length >= MAX_REDEMPTIONS_PER_YEAR) {
      throw new ActionError('too_many_redemptions', {
        values: { limit: MAX_REDEMPTIONS_PER_YEAR },
      });
    }
    const voucher = {
      id,
      userId,
      title: reward.title,
      discountPaisa: reward.discountPaisa,
      bookingId: null,
      createdAt: now,
    };
    transaction.create(vouchers.doc(id), voucher);
    addPointsEntry(context, transaction, {
      userId,
      delta: -reward.costPoints,
      reason: 'redeem',
      refId: id,
    });
    return voucher;
  });
