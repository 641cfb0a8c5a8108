import {
  ActionError,
  applyBookingEvent,
  type Booking,
  type BookingChange,
  type BookingEvent,
  type EventDetails,
} from '@goreto/core';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { commitBookingChange } from './commitBookingChange';

interface ChangeRequest extends EventDetails {
  bookingId: string;
  event: BookingEvent;
  /** When set, the booking must belong to this party. */
  travellerId?: string;
  operatorId?: string;
  /** Throws to refuse the change. */
  assertChange?(change: BookingChange): void;
}

/** Applies one event in a transaction. Repeating the booking's latest event changes nothing. */
export function changeBooking(context: Context, request: ChangeRequest): Promise<Booking> {
  const reference = context.collections.bookings.doc(request.bookingId);
  return context.db.runTransaction(async (transaction) => {
    const booking = await requireRecord(reference, transaction);
    const { travellerId = booking.travellerId, operatorId = booking.operatorId } = request;
    if (travellerId !== booking.travellerId || operatorId !== booking.operatorId) {
      throw new ActionError('not_found');
    }
    if (booking.history.at(-1)?.event === request.event) return booking;

    const change = applyBookingEvent(booking, request.event, context.clock.now(), request);
    request.assertChange?.(change);
    commitBookingChange(context, transaction, change);
    return change.after;
  });
}
