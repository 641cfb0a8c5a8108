import { ActionError, type Refund } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { lookUpPayment } from '../payments/lookUpPayment';
import { completeRefund, sendRefund } from '../payments/sendRefunds';

export const lookUpStuckPayment: Handler<'staff.lookUpPayment'> = async (context, { paymentId }) =>
  lookUpPayment(context, await requireRecord(context.collections.payments.doc(paymentId)));

/** Takes the payment off the staff's list. Lookups go on, so late money is still refunded. */
export const dismissPayment: Handler<'staff.dismissPayment'> = (context, { paymentId }) =>
  context.db.runTransaction(async (transaction) => {
    const reference = context.collections.payments.doc(paymentId);
    if (!(await requireRecord(reference, transaction)).needsAttention)
      throw new ActionError('already_settled');
    transaction.update(reference, { needsAttention: false, isDismissed: true });
  });

async function requireStuckRefund(
  context: Context,
  transaction: Transaction,
  refundId: string,
): Promise<Refund> {
  const refund = await requireRecord(context.collections.refunds.doc(refundId), transaction);
  if (refund.state !== 'needs_person') throw new ActionError('already_settled');
  return refund;
}

export const retryRefund: Handler<'staff.retryRefund'> = async (context, { refundId }) => {
  const reference = context.collections.refunds.doc(refundId);
  await context.db.runTransaction(async (transaction) => {
    await requireStuckRefund(context, transaction, refundId);
    transaction.update(reference, {
      state: 'pending',
      attemptCount: 0,
      nextAttemptAt: context.clock.now(),
    });
  });
  await sendRefund(context, refundId);
  return requireRecord(reference);
};

export const recordManualRefund: Handler<'staff.recordManualRefund'> = (
  context,
  { refundId, transferReference },
) =>
  context.db.runTransaction(async (transaction) => {
    await completeRefund(
      context,
      transaction,
      await requireStuckRefund(context, transaction, refundId),
      transferReference,
    );
  });
