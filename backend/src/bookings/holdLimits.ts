import {
  ActionError,
  DAY_MS,
  type Booking,
  type BookingChange,
  type TravellerHolds,
} from '@goreto/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

const MAX_OPEN_HOLDS = 3;
const MAX_LAPSED_HOLDS_PER_DAY = 10;

/** Returns the traveller's holds with `booking` added, or throws when a limit is reached. */
export function addHold(holds: TravellerHolds | undefined, booking: Booking): TravellerHolds {
  const openHolds = holds?.bookingIdByDeparture ?? {};
  const recentLapses = Object.entries(holds?.lapsedAtByBooking ?? {}).filter(
    ([, lapsedAt]) => lapsedAt > booking.createdAt - DAY_MS,
  );
  const bookingId = openHolds[booking.departureId];
  if (bookingId) throw new ActionError('hold_exists', { values: { bookingId } });
  if (Object.keys(openHolds).length >= MAX_OPEN_HOLDS) {
    throw new ActionError('too_many_holds', { values: { limit: MAX_OPEN_HOLDS } });
  }
  if (recentLapses.length >= MAX_LAPSED_HOLDS_PER_DAY) {
    throw new ActionError('too_many_lapsed_holds');
  }
  return {
    bookingIdByDeparture: { ...openHolds, [booking.departureId]: booking.id },
    lapsedAtByBooking: Object.fromEntries(recentLapses),
  };
}

/** Removes the hold when `change` ends it. Cancelling counts as a lapse, or seats could be blocked for ever. */
export function releaseHold(
  context: Context,
  transaction: Transaction,
  change: BookingChange,
): void {
  const { before, after, event, at } = change;
  if (before.status !== 'pending_payment' || after.status === 'pending_payment') return;
  const hasLapsed = event === 'hold_expired' || event === 'traveller_cancelled';
  transaction.set(
    context.collections.travellerHolds.doc(after.travellerId),
    {
      bookingIdByDeparture: { [after.departureId]: FieldValue.delete() },
      ...(hasLapsed && { lapsedAtByBooking: { [after.id]: at } }),
    },
    { merge: true },
  );
}
