import { ActionError, isLive } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireTravellerBooking } from './requireTravellerBooking';

export const setGuests: Handler<'bookings.setGuests'> = (context, { bookingId, guests }, caller) =>
  context.db.runTransaction(async (transaction) => {
    const booking = await requireTravellerBooking(context, transaction, bookingId, caller.id);
    if (!isLive(booking)) throw new ActionError('status_conflict');
    if (guests.length > booking.travellers) throw new ActionError('invalid_input');
    transaction.update(context.collections.bookings.doc(bookingId), {
      guests: guests.filter(({ name }) => name),
    });
  });
