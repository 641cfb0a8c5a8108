import { DAY_MS, getEndOfDay, HOUR_MS, toNepalDate } from '@goreto/core';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

async function setUp(status) {
  const backend = createTestBackend();
  const booking = await backend.createBooking({ status });
  const { id: bookingId, travellerId, operatorId } = booking;
  return {
    backend,
    booking,
    readBooking: () => backend.getRecord('bookings', bookingId),
    readStatement: () => backend.callAction(operatorId, 'account.getStatement', { operatorId }),
    cancelBooking: (expectedRefundPaisa, expectedKeptPaisa) =>
      backend.callAction(travellerId, 'bookings.cancel', {
        bookingId,
        expectedRefundPaisa,
        expectedKeptPaisa,
      }),
  };
}

test.each([
  ['pending_payment', { status: 'expired', paidPaisa: 0 }],
  ['deposit_paid', { status: 'cancelled', paidPaisa: 0, refundedPaisa: 2_000_000 }],
  ['confirmed', { status: 'cancelled', paidPaisa: 2_000_000, refundedPaisa: 0 }],
  ['fully_paid', { status: 'completed', paidPaisa: 10_000_000 }],
])('at its deadline, and not before, %s becomes %o', async (status, expected) => {
  const { backend, booking, readBooking } = await setUp(status);
  await backend.runSweepsAt(booking.deadlineAt - 1000);
  expect((await readBooking()).status).toBe(status);
  await backend.runSweepsAt(booking.deadlineAt);
  expect(await readBooking()).toMatchObject(expected);
});

test('one bad record does not stop a sweep', async () => {
  const { backend, booking, readBooking } = await setUp('pending_payment');
  await backend.context.collections.bookings.doc('damaged').set({ deadlineAt: 0 });
  await backend.runSweepsAt(booking.deadlineAt);
  expect((await readBooking()).status).toBe('expired');
});

test('reminders go out 3 days before, 1 day before and on the due date', async () => {
  const { backend, booking } = await setUp('confirmed');
  for (let time = booking.payBy - 5 * DAY_MS; time < booking.payBy; time += 6 * HOUR_MS)
    await backend.runSweepsAt(time);
  const reminders = await backend.listRecords('notices', { key: 'traveller.balance_reminder' });
  expect(reminders.map(({ createdAt }) => toNepalDate(createdAt)).sort()).toEqual([
    '2027-03-21',
    '2027-03-23',
    '2027-03-24',
  ]);
});

test('cancelling by the due date refunds the balance and forfeits the deposit to the operator', async () => {
  const { cancelBooking, readStatement } = await setUp('fully_paid');
  await cancelBooking(8_000_000, 2_000_000);
  expect(await readStatement()).toMatchObject({
    collectedPaisa: 10_000_000,
    refundedPaisa: 8_000_000,
    forfeitedPaisa: 2_000_000,
    owedPaisa: 2_000_000,
  });
});

test('cancelling what looked like an unpaid hold does not forfeit a deposit that has just arrived', async () => {
  const { cancelBooking } = await setUp('deposit_paid');
  await expect(cancelBooking(0, 0)).rejects.toThrow('refund_changed');
});

test("a trip's earnings are held until 3 days after its last day", async () => {
  const { backend, booking, readStatement } = await setUp('fully_paid');
  await backend.runSweepsAt(getEndOfDay(booking.endDate) + 3 * DAY_MS - 1);
  expect(await readStatement()).toMatchObject({ heldPaisa: 10_000_000, owedPaisa: 0 });
  backend.advanceTime(1);
  expect(await readStatement()).toMatchObject({ heldPaisa: 0, owedPaisa: 10_000_000 });
});
