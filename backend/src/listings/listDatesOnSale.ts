import { countSeatsLeft, isOnSale, type Listing, type NepalDate } from '@goreto/core';
import type { Context } from '../context';
import { queryRecords } from '../database/readRecords';

const MAX_READ_COUNT = 3;

/** The listing's next few dates that can be booked, from `fromDate` on. */
export async function listDatesOnSale(
  context: Context,
  listing: Listing,
  fromDate: NepalDate,
): Promise<NepalDate[]> {
  const departures = await queryRecords(
    context.collections.departures
      .where('listingId', '==', listing.id)
      .where('status', '==', 'open')
      .where('startDate', '>=', fromDate)
      .orderBy('startDate')
      .limit(MAX_READ_COUNT),
  );
  return departures
    .filter(
      (departure) =>
        isOnSale(listing, departure, context.clock.now()) && countSeatsLeft(departure) > 0,
    )
    .map(({ startDate }) => startDate);
}
