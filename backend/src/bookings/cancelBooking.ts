import { ActionError, LIVE_STATUSES, type Booking, type BookingEvent } from '@goreto/core';
import type { Query } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { changeBooking } from './changeBooking';

export const cancelAsTraveller: Handler<'bookings.cancel'> = (context, input, caller) =>
  changeBooking(context, {
    bookingId: input.bookingId,
    event: 'traveller_cancelled',
    travellerId: caller.id,
    assertChange({ refundPaisa, after }) {
      if (
        refundPaisa !== input.expectedRefundPaisa ||
        after.paidPaisa !== input.expectedKeptPaisa
      ) {
        throw new ActionError('refund_changed');
      }
    },
  });

export const cancelAsOperator: Handler<'bookings.cancelAsOperator'> = (context, input, operator) =>
  changeBooking(context, { ...input, event: 'operator_cancelled', operatorId: operator.id });

export function queryLiveBookings(
  context: Context,
  field: 'travellerId' | 'operatorId' | 'departureId',
  id: string,
): Query<Booking> {
  return context.collections.bookings.where(field, '==', id).where('status', 'in', LIVE_STATUSES);
}

/** Returns the number of bookings that could not be cancelled. */
export function cancelBookings(
  context: Context,
  bookings: Query<Booking>,
  event: BookingEvent,
  reason?: string,
): Promise<number> {
  return sweepQuery(event, bookings, ({ id }) =>
    changeBooking(context, { bookingId: id, event, reason }),
  );
}
