import { runSweeps } from '@goreto/backend/runSweeps';
import { DAY_MS, type Booking } from '@goreto/core';
import type { BookingStage, Scenario } from './Scenario';

interface SampleBooking {
  travellerId: string;
  listingId: string;
  daysAhead: number;
  status: BookingStage;
}

/** Books a new departure. `daysAhead` must differ from the catalogue's own departures. */
export async function bookSample(
  scenario: Scenario,
  { listingId, daysAhead, ...options }: SampleBooking,
): Promise<Booking> {
  const departure = await scenario.createDeparture({
    listing: await scenario.getRecord('listings', listingId),
    daysAhead,
  });
  return scenario.createBooking({ ...options, departure });
}

/** A booking in every status, between the traveller's and the operator's test logins. */
export async function seedBookings(today: Scenario): Promise<void> {
  const travellerId = 'asha';
  const lastMonth = today.rewindClock(40 * DAY_MS);
  await bookSample(lastMonth, {
    travellerId,
    listingId: 'langtang-comfort-trek',
    daysAhead: 10,
    status: 'fully_paid',
  });
  await bookSample(lastMonth, {
    travellerId,
    listingId: 'namche-view-lodge',
    daysAhead: 12,
    status: 'pending_payment',
  });
  const declined = await bookSample(lastMonth, {
    travellerId,
    listingId: 'gokyo-lakes-trek',
    daysAhead: 20,
    status: 'deposit_paid',
  });
  await lastMonth.callAction(declined.operatorId, 'bookings.decline', {
    bookingId: declined.id,
    reason: 'The lodges at Gokyo are closed that week.',
  });
  await runSweeps(today.context);

  await bookSample(today, {
    travellerId,
    listingId: 'gokyo-lakes-trek',
    daysAhead: 65,
    status: 'confirmed',
  });
  await bookSample(today, {
    travellerId,
    listingId: 'namche-view-lodge',
    daysAhead: 78,
    status: 'deposit_paid',
  });
  await bookSample(today, {
    travellerId,
    listingId: 'sherpa-villages-day-tour',
    daysAhead: 79,
    status: 'pending_payment',
  });
  const paid = await bookSample(today, {
    travellerId,
    listingId: 'langtang-comfort-trek',
    daysAhead: 9,
    status: 'fully_paid',
  });
  const guests = [
    { name: 'Asha Karki', nationality: 'Nepali' },
    { name: 'Zoë Müller', nationality: 'German' },
  ];
  await today.callAction(travellerId, 'bookings.setGuests', { bookingId: paid.id, guests });
}
