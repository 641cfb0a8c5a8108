import { MAX_PHOTO_BYTES, toListingFormValues } from '@goreto/core';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

async function setUp() {
  const backend = createTestBackend();
  const listing = await backend.createListing();
  const callAsOwner = (action, input) =>
    backend.callAction(listing.operatorId, action, { listingId: listing.id, ...input });
  const content = { ...toListingFormValues(listing), photos: [] };
  return { backend, listing, content, callAsOwner };
}

describe('saveListing', () => {
  test.each(['45000', '45,000', 'Rs. 45,000/-', '४५०००'])('reads the price "%s"', async (price) => {
    const { content, callAsOwner } = await setUp();
    const saved = await callAsOwner('catalogue.saveListing', {
      listingId: 'new',
      content: { ...content, price },
    });
    expect(saved).toMatchObject({ pricePaisa: 4_500_000, status: 'draft' });
  });

  test.each([
    [{ price: '45.000' }, 'amount_unclear'],
    [{ price: '99' }, 'price_too_low'],
    [{ lat: '86.8' }, 'outside_himalaya'],
    [{ maxAltitudeM: '18,000 ft' }, 'altitude_invalid'],
    [{ maxAltitudeM: '3,000 m' }, 'max_altitude_too_low'],
    [{ photos: ['never-uploaded'] }, 'photo_invalid'],
  ])('refuses %o with %s', async (changes, code) => {
    const { content, callAsOwner } = await setUp();
    await expect(
      callAsOwner('catalogue.saveListing', {
        listingId: 'new',
        content: { ...content, ...changes },
      }),
    ).rejects.toThrow(code);
  });
});

describe('a listing that staff unpublished', () => {
  async function setUpUnpublished() {
    const { backend, listing, ...rest } = await setUp();
    const adminId = await backend.createAccount({ role: 'admin' });
    await backend.callAction(adminId, 'staff.unpublishListing', {
      listingId: listing.id,
      reason: 'The photos show another trek.',
    });
    return rest;
  }

  test('cannot be published as it is', async () => {
    const { callAsOwner } = await setUpUnpublished();
    await expect(
      callAsOwner('catalogue.setListingStatus', { status: 'published' }),
    ).rejects.toThrow('listing_needs_edit');
  });

  test('is released by an edit', async () => {
    const { content, callAsOwner } = await setUpUnpublished();
    expect(await callAsOwner('catalogue.saveListing', { content })).toMatchObject({
      status: 'draft',
      unpublishReason: null,
    });
  });
});

test.each([
  'saveListing',
  'setListingStatus',
  'addDepartures',
  'updateDeparture',
  'cancelDeparture',
])("%s refuses another operator's listing", async (action) => {
  const { backend, listing, content } = await setUp();
  const departure = await backend.createDeparture({ listing });
  const input = {
    listingId: listing.id,
    departureId: departure.id,
    content,
    status: 'archived',
    reason: 'No',
    repeat: 'once',
    fromDate: '2027-05-01',
    toDate: '2027-05-01',
    weekdays: [],
    capacity: 5,
  };
  await expect(
    backend.callAction(await backend.createOperator(), `catalogue.${action}`, input),
  ).rejects.toThrow('not_found');
});

test.each([
  ['a file that is no JPEG', Buffer.from('%PDF-1.7'), 'photo_invalid'],
  ['a file over 900 KB', Buffer.alloc(MAX_PHOTO_BYTES + 1), 'photo_too_large'],
])('an upload of %s is refused', async (_name, bytes, code) => {
  const { callAsOwner } = await setUp();
  await expect(
    callAsOwner('account.uploadDocument', { full: bytes.toString('base64') }),
  ).rejects.toThrow(code);
});

describe('departures', () => {
  const series = {
    repeat: 'daily',
    fromDate: '2027-03-02',
    toDate: '2028-03-01',
    weekdays: [],
    capacity: 8,
  };

  async function setUpBooked() {
    const fixture = await setUp();
    const departure = await fixture.backend.createDeparture(fixture);
    const booking = await fixture.backend.createBooking({ departure, status: 'fully_paid' });
    return { ...fixture, booking, departureId: departure.id };
  }

  test('a year of daily dates is one action, and skips a booked date', async () => {
    const { backend, callAsOwner, departureId } = await setUpBooked();
    expect(await callAsOwner('catalogue.addDepartures', series)).toEqual({ addedCount: 365 });
    expect((await backend.getRecord('departures', departureId)).seatsTaken).toBe(2);
  });

  test('a weekday series takes only those days', async () => {
    const { backend, callAsOwner } = await setUp();
    await callAsOwner('catalogue.addDepartures', {
      ...series,
      repeat: 'weekdays',
      weekdays: [6],
      toDate: '2027-03-15',
    });
    expect((await backend.listRecords('departures')).map(({ startDate }) => startDate)).toEqual([
      '2027-03-06',
      '2027-03-13',
    ]);
  });

  test("the listing learns each month's last open date", async () => {
    const { backend, listing, callAsOwner } = await setUp();
    await callAsOwner('catalogue.addDepartures', { ...series, toDate: '2027-04-02' });
    await callAsOwner('catalogue.updateDeparture', {
      departureId: `${listing.id}_2027-03-31`,
      status: 'closed',
    });
    expect((await backend.getRecord('listings', listing.id)).lastOpenDates).toEqual([
      '2027-03-30',
      '2027-04-02',
    ]);
  });

  test.each([
    [{ fromDate: '2027-02-28', repeat: 'once' }, 'date_in_past'],
    [{ toDate: '2027-03-01' }, 'end_before_start'],
    [{ toDate: '2028-06-01' }, 'series_too_long'],
  ])('a series with %o is refused', async (changes, code) => {
    const { callAsOwner } = await setUp();
    await expect(callAsOwner('catalogue.addDepartures', { ...series, ...changes })).rejects.toThrow(
      code,
    );
  });

  test.each([
    [{ capacity: 1 }, 'capacity_below_taken'],
    [{ status: 'archived' }, 'departure_has_guests'],
  ])('a booked date refuses %o', async (changes, code) => {
    const { callAsOwner, departureId } = await setUpBooked();
    await expect(
      callAsOwner('catalogue.updateDeparture', { departureId, ...changes }),
    ).rejects.toThrow(code);
  });

  test('the 201st series in a day is refused', async () => {
    const { backend, callAsOwner } = await setUp();
    await callAsOwner('catalogue.addDepartures', { ...series, repeat: 'once' });
    const [quota] = await backend.context.collections.quotas.listDocuments();
    await quota.update({ usedAt: Array(200).fill(backend.context.clock.now()) });
    await expect(callAsOwner('catalogue.addDepartures', series)).rejects.toThrow('rate_limited');
  });

  test('a date cannot be added again while its cancellation is unfinished', async () => {
    const { backend, listing, callAsOwner } = await setUp();
    const { id, startDate } = await backend.createDeparture({ listing });
    await backend.context.collections.departures
      .doc(id)
      .update({ status: 'cancelled', isRefundPending: true });
    await expect(
      callAsOwner('catalogue.addDepartures', { ...series, repeat: 'once', fromDate: startDate }),
    ).rejects.toThrow('departure_exists');
  });

  test('the sweep finishes an interrupted cancellation', async () => {
    const { backend, booking, departureId } = await setUpBooked();
    await backend.context.collections.departures
      .doc(departureId)
      .update({ status: 'cancelled', cancelReason: 'Landslide', isRefundPending: true });
    await backend.runSweeps();
    expect(await backend.getRecord('bookings', booking.id)).toMatchObject({
      status: 'cancelled',
      paidPaisa: 0,
    });
  });
});
