import {
  getRegistrationKey,
  ActionError,
  splitWords,
  type BusinessDetails,
  type Operator,
} from '@goreto/core';
import { AggregateField } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import { queryLiveBookings } from '../bookings/cancelBooking';
import type { Context } from '../context';
import { readRecords } from '../database/readRecords';
import { addNotice } from '../notices/addNotice';
import { syncOperator } from './syncOperators';

/** Applies the changes that `decide` returns, then updates the public profile, listings and bookings. */
async function applyDecision(
  context: Context,
  operatorId: string,
  decide: (operator: Operator) => Partial<Operator>,
): Promise<void> {
  const reference = context.collections.operators.doc(operatorId);
  const profileReference = context.collections.operatorProfiles.doc(operatorId);
  await context.db.runTransaction(async (transaction) => {
    const [stored, profile] = await readRecords(transaction, [reference, profileReference]);
    if (!stored) throw new ActionError('not_found');
    const operator = { ...stored, ...decide(stored), submission: null, submittedAt: null };
    const isVerified = operator.kycStatus === 'verified';
    transaction.set(reference, {
      ...operator,
      nameWords: splitWords(operator.businessName),
      registrationKeys: [getRegistrationKey(operator.registrationNo)],
    });
    if (isVerified) {
      const verifiedAt = profile?.verifiedAt ?? context.clock.now();
      transaction.set(profileReference, {
        ratingSum: 0,
        ratingCount: 0,
        ...profile,
        id: operatorId,
        businessName: operator.businessName,
        verifiedAt,
      });
    } else if (profile) {
      transaction.update(profileReference, { verifiedAt: null });
    }
    const key = operator.rejectReason
      ? 'account.verification_rejected'
      : 'account.verification_approved';
    addNotice(context, transaction, { userId: operatorId, key, link: 'verification' });
  });
  await syncOperator(context, operatorId);
}

/** A decision applies only to the submission that the admin saw. */
function requireSubmission({ submission }: Operator, submissionId: string): BusinessDetails {
  if (!submission) throw new ActionError('already_settled');
  if (submission.id !== submissionId) throw new ActionError('submission_changed');
  return submission.details;
}

export const approveSubmission: Handler<'staff.approveSubmission'> = async (
  context,
  input,
  admin,
) => {
  // An operator can be made an admin after applying.
  if (input.operatorId === admin.id) throw new ActionError('forbidden');
  await applyDecision(context, input.operatorId, (operator) => ({
    ...requireSubmission(operator, input.submissionId),
    kycStatus: 'verified',
    rejectReason: null,
    isSyncPending: true,
  }));
};

export const rejectSubmission: Handler<'staff.rejectSubmission'> = (context, input) =>
  applyDecision(context, input.operatorId, (operator) => {
    requireSubmission(operator, input.submissionId);
    // Refusing a verified operator's change only keeps the old details.
    return {
      kycStatus: operator.kycStatus === 'verified' ? 'verified' : 'rejected',
      rejectReason: input.reason,
    };
  });

export const revokeOperator: Handler<'staff.revokeOperator'> = (context, input) =>
  applyDecision(context, input.operatorId, ({ kycStatus }) => {
    if (kycStatus !== 'verified') throw new ActionError('already_settled');
    return { kycStatus: 'rejected', rejectReason: input.reason, isSyncPending: true };
  });

export const previewRevocation: Handler<'staff.previewRevocation'> = async (
  context,
  { operatorId },
) => {
  const totals = queryLiveBookings(context, 'operatorId', operatorId).aggregate({
    bookingCount: AggregateField.count(),
    refundPaisa: AggregateField.sum('paidPaisa'),
  });
  return (await totals.get()).data();
};
