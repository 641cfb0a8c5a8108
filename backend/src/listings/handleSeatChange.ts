import type { Booking } from '@goreto/core';
import type { Context } from '../context';
import { notifyWaitlist } from '../saved/waitlist';
import { updateOpenDates } from './updateOpenDates';

/** Updates what depends on a departure's free seats. */
export async function handleSeatChange(
  context: Context,
  { listingId, departureId, startDate }: Pick<Booking, 'listingId' | 'departureId' | 'startDate'>,
): Promise<void> {
  await Promise.all([
    updateOpenDates(context, listingId, startDate),
    notifyWaitlist(context, departureId),
  ]);
}
