import type { Booking } from '@goreto/core';
import type { Context } from '../context';
import { updateOpenDates } from './updateOpenDates';

export async function handleSeatChange(
  context: Context,
  { listingId, startDate }: Booking,
): Promise<void> {
  await updateOpenDates(context, listingId, startDate);
}
