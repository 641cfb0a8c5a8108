import { MINUTE_MS, type Refund, type RefundState } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import { addBookingNotice } from '../bookings/addBookingNotice';
import { requireService, type Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { sweepQuery } from '../database/sweepQuery';
import { logFailure } from '../logFailure';
import { applyWalletTimeout } from './applyWalletTimeout';

const MAX_ATTEMPTS = 6;
/** Longer than any function's timeout, so two attempts at one refund never overlap. */
const ATTEMPT_INTERVAL_MS = 10 * MINUTE_MS;

/** Returns null when the refund is not due, as when an overlapping sweep has claimed it. */
function claimAttempt(context: Context, refundId: string): Promise<Refund | null> {
  const reference = context.collections.refunds.doc(refundId);
  return runQueuedTransaction(context, reference.path, async (transaction) => {
    const stored = await requireRecord(reference, transaction);
    const now = context.clock.now();
    if (now < (stored.nextAttemptAt ?? Infinity)) return null;
    const refund = {
      ...stored,
      attemptCount: stored.attemptCount + 1,
      nextAttemptAt: now + ATTEMPT_INTERVAL_MS,
    };
    transaction.set(reference, refund);
    return refund;
  });
}

/** Looks the payment up first, because an attempt that timed out may have sent the money. */
async function refundAtWallet(context: Context, refund: Refund): Promise<RefundState> {
  const wallet = requireService(context, 'wallet');
  const { providerRef, amountPaisa } = await requireRecord(
    context.collections.payments.doc(refund.paymentId),
  );
  const payment = { providerRef: providerRef ?? '', amountPaisa };
  const result = await applyWalletTimeout(wallet.lookup(payment));
  if (result.state !== 'completed') return 'pending';
  if (result.refundedPaisa >= refund.amountPaisa) return 'done';
  if (result.refundedPaisa > 0) return 'needs_person';
  const { state } = await applyWalletTimeout(wallet.refund(payment, refund.amountPaisa));
  return state === 'done' ? 'done' : 'needs_person';
}

export async function completeRefund(
  context: Context,
  transaction: Transaction,
  refund: Refund,
  transferReference: string | null = null,
): Promise<void> {
  const { bookings, refunds } = context.collections;
  const booking = await requireRecord(bookings.doc(refund.bookingId), transaction);
  transaction.update(refunds.doc(refund.id), {
    state: 'done',
    nextAttemptAt: null,
    transferReference,
  });
  addBookingNotice(context, transaction, booking, 'traveller.refund_sent', refund.amountPaisa);
}

export async function sendRefund(context: Context, refundId: string): Promise<void> {
  const refund = await claimAttempt(context, refundId);
  if (!refund) return;
  const state = await refundAtWallet(context, refund).catch((error: unknown): RefundState => {
    logFailure('wallet.refund', error, { refundId });
    return 'pending';
  });
  if (state === 'done') {
    await context.db.runTransaction((transaction) => completeRefund(context, transaction, refund));
  } else if (state === 'needs_person' || refund.attemptCount >= MAX_ATTEMPTS) {
    await context.collections.refunds
      .doc(refundId)
      .update({ state: 'needs_person', nextAttemptAt: null });
  }
}

export async function sendRefunds(context: Context): Promise<void> {
  const dueRefunds = context.collections.refunds.where('nextAttemptAt', '<=', context.clock.now());
  await sweepQuery('sendRefunds', dueRefunds, ({ id }) => sendRefund(context, id));
}
