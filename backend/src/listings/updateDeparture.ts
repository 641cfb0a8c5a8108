import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireOperatorRecord } from '../operators/requireOperatorRecord';
import { handleSeatChange } from './handleSeatChange';

/** The date is part of a departure's id and never changes. */
export const updateDeparture: Handler<'catalogue.updateDeparture'> = async (
  context,
  input,
  user,
) => {
  const reference = context.collections.departures.doc(input.departureId);
  const { listingId, startDate } = await context.db.runTransaction(async (transaction) => {
    const departure = await requireOperatorRecord(reference, user.id, transaction);
    const capacity = input.capacity ?? departure.capacity;
    const status = input.status ?? departure.status;
    if (departure.status === 'cancelled') throw new ActionError('departure_cancelled');
    if (capacity < departure.seatsTaken) {
      throw new ActionError('capacity_below_taken', {
        field: 'capacity',
        values: { seatsTaken: departure.seatsTaken },
      });
    }
    if (status === 'archived' && departure.seatsTaken > 0)
      throw new ActionError('departure_has_guests');
    transaction.update(reference, { capacity, status });
    return departure;
  });
  await handleSeatChange(context, { listingId, startDate, departureId: input.departureId });
};
