import {
  ActionError,
  applyBookingEvent,
  canReportProblem,
  type Booking,
  type ProblemState,
} from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import { addBookingNotice } from '../bookings/addBookingNotice';
import { commitBookingChange } from '../bookings/commitBookingChange';
import { requireTravellerBooking } from '../bookings/requireTravellerBooking';
import { saveBooking } from '../bookings/saveBooking';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';

/** Repeating the open report changes nothing. */
export const reportProblem: Handler<'bookings.reportProblem'> = (
  context,
  { bookingId: id, description },
  caller,
) =>
  context.db.runTransaction(async (transaction) => {
    const booking = await requireTravellerBooking(context, transaction, id, caller.id);
    const { travellerId, operatorId, reference, trip } = booking;
    const problemReference = context.collections.problems.doc(id);
    const stored = booking.problemState && (await requireRecord(problemReference, transaction));
    if (stored?.state === 'open' && stored.description === description) return;

    const createdAt = context.clock.now();
    if (!canReportProblem(booking, createdAt)) throw new ActionError('problem_not_allowed');
    transaction.create(problemReference, {
      id,
      travellerId,
      operatorId,
      reference,
      description,
      createdAt,
      title: trip.title,
      state: 'open',
      resolution: null,
    });
    saveBooking(context, transaction, { ...booking, problemState: 'open' });
    addBookingNotice(context, transaction, booking, 'operator.problem_reported');
  });

/** Closes the problem, and returns its booking with the new state for the caller to save. */
async function closeProblem(
  context: Context,
  transaction: Transaction,
  decision: { bookingId: string; reason: string },
  state: ProblemState,
): Promise<Booking> {
  const booking = await requireRecord(
    context.collections.bookings.doc(decision.bookingId),
    transaction,
  );
  if (booking.problemState !== 'open') throw new ActionError('already_settled');
  transaction.update(context.collections.problems.doc(booking.id), {
    state,
    resolution: decision.reason,
  });
  return { ...booking, problemState: state };
}

export const upholdProblem: Handler<'staff.upholdProblem'> = (context, input) =>
  context.db.runTransaction(async (transaction) => {
    const booking = await closeProblem(context, transaction, input, 'upheld');
    if (booking.status === 'fully_paid') throw new ActionError('problem_too_early');
    if (input.amount > booking.paidPaisa)
      throw new ActionError('amount_above_limit', {
        field: 'amount',
        values: { limitPaisa: booking.paidPaisa },
      });
    const details = { awardedPaisa: input.amount, reason: input.reason };
    commitBookingChange(
      context,
      transaction,
      applyBookingEvent(booking, 'problem_upheld', context.clock.now(), details),
    );
  });

export const dismissProblem: Handler<'staff.dismissProblem'> = (context, input) =>
  context.db.runTransaction(async (transaction) => {
    const booking = await closeProblem(context, transaction, input, 'dismissed');
    saveBooking(context, transaction, booking);
    addBookingNotice(context, transaction, booking, 'traveller.problem_dismissed');
    addBookingNotice(context, transaction, booking, 'operator.problem_dismissed');
  });
