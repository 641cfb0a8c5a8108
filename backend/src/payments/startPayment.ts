import { ActionError, MINUTE_MS, getAmountDue, type Payment } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireTravellerBooking } from '../bookings/requireTravellerBooking';
import { requireService, type Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { logFailure } from '../logFailure';
import { applyWalletTimeout } from './applyWalletTimeout';
import { lookUpPayment } from './lookUpPayment';
import { calculateNextPart } from './walletLimits';
import { getWalletUrl } from './walletUrls';

/** Bounds the history lines that refused attempts add to one booking. */
const MAX_HISTORY_LENGTH = 100;

/** Returns the booking's open attempt, or writes a new one. */
function openAttempt(context: Context, bookingId: string, travellerId: string): Promise<Payment> {
  const { bookings, payments } = context.collections;
  const wallet = requireService(context, 'wallet');
  return runQueuedTransaction(context, bookings.doc(bookingId).path, async (transaction) => {
    const booking = await requireTravellerBooking(context, transaction, bookingId, travellerId);
    const now = context.clock.now();
    const amountDue = getAmountDue(booking, now);
    if (!amountDue) throw new ActionError('nothing_to_pay');
    if (booking.openPaymentId)
      return requireRecord(payments.doc(booking.openPaymentId), transaction);
    if (booking.history.length >= MAX_HISTORY_LENGTH) throw new ActionError('too_many_attempts');

    const payment: Payment = {
      id: payments.doc().id,
      bookingId,
      travellerId,
      operatorId: booking.operatorId,
      kind: amountDue.kind,
      amountPaisa: calculateNextPart(wallet, amountDue.amountPaisa),
      providerRef: null,
      redirect: null,
      state: 'initiated',
      isProcessing: false,
      needsAttention: false,
      isDismissed: false,
      nextLookupAt: now + MINUTE_MS,
      receivedPaisa: 0,
      completedAt: null,
      createdAt: now,
    };
    transaction.create(payments.doc(payment.id), payment);
    transaction.update(bookings.doc(bookingId), { openPaymentId: payment.id });
    return payment;
  });
}

/** Starts the attempt at the wallet. The payer is only ever sent to the link that is stored. */
async function registerAttempt(context: Context, payment: Payment): Promise<void> {
  const { id, bookingId, kind, amountPaisa } = payment;
  const returnUrl = getWalletUrl(context.settings, 'return', id);
  const wallet = requireService(context, 'wallet');
  const started = await applyWalletTimeout(
    wallet.start(bookingId, kind, amountPaisa, { id, returnUrl }),
  ).catch((error: unknown) => logFailure('wallet.start', error, { paymentId: id }));
  if (!started || started.state === 'failed') throw new ActionError('wallet_unavailable');

  const reference = context.collections.payments.doc(id);
  await runQueuedTransaction(context, reference.path, async (transaction) => {
    const stored = await requireRecord(reference, transaction);
    // Of two concurrent calls the first wins, because its link may already be open.
    if (stored.providerRef) return;
    if (stored.state !== 'initiated') throw new ActionError('wallet_unavailable');
    transaction.update(reference, { providerRef: started.providerRef, redirect: started.redirect });
  });
}

export const startPayment: Handler<'bookings.startPayment'> = async (context, input, caller) => {
  let payment = await openAttempt(context, input.bookingId, caller.id);
  if (payment.providerRef) {
    // A reused attempt may have been paid, or may have expired, since its last lookup.
    payment = await lookUpPayment(context, payment);
    if (payment.state === 'failed')
      payment = await openAttempt(context, input.bookingId, caller.id);
  }
  if (!payment.providerRef) await registerAttempt(context, payment);

  const isPayable = payment.state === 'initiated' && !payment.isProcessing;
  const payUrl = isPayable ? getWalletUrl(context.settings, 'pay', payment.id) : null;
  return { paymentId: payment.id, payUrl };
};
