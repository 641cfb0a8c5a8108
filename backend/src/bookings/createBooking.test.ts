import { DAY_MS, MINUTE_MS, toInstant } from '@goreto/core';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

async function setUp(departureOptions, serviceOverrides) {
  const backend = createTestBackend(serviceOverrides);
  const departure = await backend.createDeparture(departureOptions);
  const travellerId = await backend.createAccount();
  const input = await backend.buildBookingInput(departure, 2);
  return {
    backend,
    departure,
    travellerId,
    createBooking: (changes, userId = travellerId) =>
      backend.callAction(userId, 'bookings.create', { ...input, ...changes }),
    getSeatsTaken: async () => (await backend.getRecord('departures', departure.id)).seatsTaken,
  };
}

test('20 travellers racing for 5 seats get 5 bookings and 15 sold-out errors', async () => {
  const { backend, departure, getSeatsTaken } = await setUp({ capacity: 5 });
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => backend.createBooking({ departure, travellers: 1 })),
  );
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  expect(errors).toMatchObject(Array(15).fill({ code: 'sold_out', values: { count: 0 } }));
  expect(await getSeatsTaken()).toBe(5);
});

test('a repeated request makes one booking and one hold, even when it took the last seats', async () => {
  const { createBooking, getSeatsTaken } = await setUp({ capacity: 2 });
  const [first, second] = await Promise.all([createBooking(), createBooking()]);
  expect(second).toEqual(first);
  expect(await getSeatsTaken()).toBe(2);
});

test.each([
  [{ travellers: 0 }, 'travellers_out_of_range', 'travellers'],
  [{ travellers: 21 }, 'travellers_out_of_range', 'travellers'],
  [{ travellers: 11 }, 'sold_out', 'travellers'],
  [{ contactPhone: '12345' }, 'phone_invalid', 'contactPhone'],
  [{ listingId: 'a/b' }, 'invalid_input', 'listingId'],
  [{ expectedTotalPaisa: 1 }, 'price_changed', undefined],
])('%o is refused with %s and holds no seat', async (changes, code, field) => {
  const { createBooking, getSeatsTaken } = await setUp();
  await expect(createBooking(changes)).rejects.toMatchObject({ code, field });
  expect(await getSeatsTaken()).toBe(0);
});

test('a deposit that became the full price overnight is not charged', async () => {
  const { backend, createBooking } = await setUp({ daysAhead: 7 });
  backend.advanceTime(DAY_MS);
  await expect(createBooking()).rejects.toThrow('deposit_changed');
});

test('sales close 2 hours before the start time', async () => {
  const { backend, departure, createBooking } = await setUp({ daysAhead: 1 });
  backend.setTime(toInstant(departure.startDate, '04:30'));
  await expect(createBooking()).rejects.toThrow('sales_closed');
});

test('an operator cannot book their own listing', async () => {
  const { departure, createBooking } = await setUp();
  await expect(createBooking({}, departure.operatorId)).rejects.toThrow('own_listing');
});

test('no seat is held when no wallet was handed in', async () => {
  const { createBooking, getSeatsTaken } = await setUp({}, { wallet: undefined });
  await expect(createBooking()).rejects.toThrow('service_unavailable');
  expect(await getSeatsTaken()).toBe(0);
});

test('a traveller has one unpaid hold per departure', async () => {
  const { createBooking } = await setUp();
  const { id } = await createBooking();
  await expect(createBooking({ requestId: 'second' })).rejects.toMatchObject({
    code: 'hold_exists',
    values: { bookingId: id },
  });
});

test('a traveller has at most 3 unpaid holds', async () => {
  const { backend, travellerId, createBooking } = await setUp();
  for (let holdCount = 0; holdCount < 3; holdCount += 1)
    await backend.createBooking({ travellerId });
  await expect(createBooking()).rejects.toThrow('too_many_holds');
});

test('a traveller can let at most 10 holds lapse in a day', async () => {
  const { backend, createBooking } = await setUp();
  for (let holdCount = 0; holdCount < 10; holdCount += 1) {
    await createBooking({ requestId: `hold-${holdCount}` });
    backend.advanceTime(30 * MINUTE_MS);
    await backend.runSweeps();
  }
  await expect(createBooking()).rejects.toThrow('too_many_lapsed_holds');
});

test("an operator cannot confirm another operator's booking", async () => {
  const backend = createTestBackend();
  const { id } = await backend.createBooking({ status: 'deposit_paid' });
  await expect(
    backend.callAction(await backend.createOperator(), 'bookings.confirm', { bookingId: id }),
  ).rejects.toThrow('not_found');
});
