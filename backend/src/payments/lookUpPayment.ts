import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs, type Payment } from '@goreto/core';
import { requireService, type Context } from '../context';
import { readRecords } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { logFailure } from '../logFailure';
import { applyWalletTimeout } from './applyWalletTimeout';
import type { LookupResult } from './PaymentProvider';
import { settleCompletedPayment, settleFailedPayment } from './settlePayment';

const STAFF_ALERT_AGE_MS = DAY_MS;
/** An attempt that the wallet has not accepted by this age is closed as failed. */
const UNSTARTED_TIMEOUT_MS = 5 * MINUTE_MS;

/** Null when the wallet gave no answer. */
async function queryWallet(context: Context, payment: Payment): Promise<LookupResult | null> {
  const { providerRef, amountPaisa, createdAt } = payment;
  if (!providerRef) {
    // The payer never received a link, so no money can arrive.
    return context.clock.now() - createdAt > UNSTARTED_TIMEOUT_MS ? { state: 'failed' } : null;
  }
  try {
    return await applyWalletTimeout(
      requireService(context, 'wallet').lookup({ providerRef, amountPaisa }),
    );
  } catch (error) {
    logFailure('wallet.lookup', error, { paymentId: payment.id });
    return null;
  }
}

function applyLookupResult(payment: Payment, result: LookupResult | null, now: EpochMs): Payment {
  const decided = { ...payment, isProcessing: false, needsAttention: false, nextLookupAt: null };
  if (result?.state === 'failed') return { ...decided, state: 'failed' };
  if (result?.state === 'completed') {
    return { ...decided, state: 'completed', receivedPaisa: result.amountPaisa, completedAt: now };
  }
  const ageMs = now - payment.createdAt;
  const backoffMs = Math.min(Math.max(Math.round(ageMs / 10), MINUTE_MS), HOUR_MS);
  return {
    ...payment,
    isProcessing: result ? result.state === 'pending' : payment.isProcessing,
    needsAttention: ageMs >= STAFF_ALERT_AGE_MS && !payment.isDismissed,
    nextLookupAt: now + backoffMs,
  };
}

/**
 * Asks the wallet about an open payment and records the answer. This is the only path that
 * credits a booking, and a payment is decided once however many callers race.
 */
export async function lookUpPayment(context: Context, knownPayment: Payment): Promise<Payment> {
  if (knownPayment.state !== 'initiated') return knownPayment;
  const result = await queryWallet(context, knownPayment);
  const reference = context.collections.payments.doc(knownPayment.id);

  // One operator's payments contend for its invoice counter.
  return runQueuedTransaction(
    context,
    `invoiceCounters/${knownPayment.operatorId}`,
    async (transaction) => {
      const [stored, booking] = await readRecords(transaction, [
        reference,
        context.collections.bookings.doc(knownPayment.bookingId),
      ]);
      if (!stored || !booking) throw new Error(`Payment ${reference.id} or its booking is missing`);
      if (stored.state !== 'initiated') return stored;
      // A link was issued after `knownPayment` was read, so `result` says nothing about it.
      if (stored.providerRef !== knownPayment.providerRef) return stored;

      const payment = applyLookupResult(stored, result, context.clock.now());
      if (payment.state === 'completed') {
        await settleCompletedPayment(context, transaction, booking, payment);
      } else if (payment.state === 'failed') {
        settleFailedPayment(context, transaction, booking, payment);
      }
      transaction.set(reference, payment);
      return payment;
    },
  );
}
