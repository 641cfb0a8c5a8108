import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goreto/core';
import { describe, expect, test, vi } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { lookUpPayment } from './lookUpPayment';
import { calculateNextPart } from './walletLimits';

/** A booking for two on a two-seat departure, with a payment open in the wallet. */
async function setUp(status = 'pending_payment') {
  const backend = createTestBackend();
  const departure = await backend.createDeparture({ capacity: 2 });
  const booking = await backend.createBooking({ departure, status });
  const payment = await backend.startPayment(booking);
  return {
    backend,
    departure,
    booking,
    payment,
    readBooking: () => backend.getRecord('bookings', booking.id),
  };
}

test('an open attempt is reused', async () => {
  const { backend, booking, payment } = await setUp();
  expect((await backend.startPayment(booking)).providerRef).toBe(payment.providerRef);
});

test('the sweep settles a payment whose payer closed the app', async () => {
  const { backend, payment, readBooking } = await setUp();
  backend.wallet.submitPayment(payment.providerRef);
  await backend.runSweepsAt(payment.createdAt + MINUTE_MS);
  expect((await readBooking()).status).toBe('deposit_paid');
});

test('a failure reported after a success changes nothing', async () => {
  const { backend, payment } = await setUp();
  const paidBooking = await backend.finishPayment(payment);
  backend.wallet.getEntry(payment.providerRef).state = 'failed';
  expect(await backend.finishPayment(payment)).toEqual(paidBooking);
});

test('the redirect and the sweep together make one transition, invoice and notice', async () => {
  const { backend, payment, readBooking } = await setUp();
  await Promise.all([
    backend.finishPayment(payment),
    backend.runSweepsAt(payment.createdAt + MINUTE_MS),
    backend.runSweeps(),
  ]);
  expect((await readBooking()).history.map(({ event }) => event)).toEqual([
    'booked',
    'deposit_covered',
  ]);
  expect(await backend.listRecords('invoices')).toHaveLength(1);
  expect(await backend.listRecords('notices', { key: 'traveller.deposit_covered' })).toHaveLength(
    1,
  );
});

test('a sweep that read an attempt before its link was issued does not fail it', async () => {
  const backend = createTestBackend();
  const booking = await backend.createBooking();
  backend.wallet.setBehaviour({ paymentMode: 'outage' });
  await expect(backend.startPayment(booking)).rejects.toThrow('wallet_unavailable');
  const [stalePayment] = await backend.listRecords('payments');
  backend.wallet.setBehaviour({ paymentMode: 'complete' });
  backend.advanceTime(6 * MINUTE_MS);
  const payment = await backend.startPayment(booking);
  await lookUpPayment(backend.context, stalePayment);
  expect((await backend.finishPayment(payment)).status).toBe('deposit_paid');
});

test('a lookup that never answers does not stop the later sweeps', async () => {
  const { backend } = await setUp('confirmed');
  const unpaidBooking = await backend.createBooking();
  vi.spyOn(backend.wallet, 'lookup').mockReturnValue(new Promise(() => {}));
  await backend.runSweepsAt(unpaidBooking.holdExpiresAt);
  expect((await backend.getRecord('bookings', unpaidBooking.id)).status).toBe('expired');
});

test('a payment of the wrong amount is refunded and not credited', async () => {
  const { backend, payment } = await setUp();
  backend.wallet.getEntry(payment.providerRef).amountPaisa = 1000;
  expect(await backend.finishPayment(payment)).toMatchObject({
    status: 'pending_payment',
    paidPaisa: 0,
    refundedPaisa: 1000,
  });
});

test('a payment that is pending for 24 hours goes to staff', async () => {
  const { backend, payment } = await setUp();
  await backend.finishPayment(payment, 'delay');
  await backend.runSweepsAt(payment.createdAt + DAY_MS);
  expect(await backend.getRecord('payments', payment.id)).toMatchObject({
    isProcessing: true,
    needsAttention: true,
    nextLookupAt: expect.any(Number),
  });
});

describe('a deposit paid in minute 31', () => {
  async function setUpExpired() {
    const fixture = await setUp();
    await fixture.backend.runSweepsAt(fixture.booking.createdAt + 31 * MINUTE_MS);
    return fixture;
  }

  test('retakes seats that are still free', async () => {
    const { backend, departure, payment } = await setUpExpired();
    expect((await backend.finishPayment(payment)).status).toBe('deposit_paid');
    expect((await backend.getRecord('departures', departure.id)).seatsTaken).toBe(2);
  });

  test('is refunded when the seats are gone', async () => {
    const { backend, departure, payment } = await setUpExpired();
    await backend.createBooking({ departure });
    expect(await backend.finishPayment(payment)).toMatchObject({
      status: 'expired',
      refundedPaisa: payment.amountPaisa,
    });
  });

  test('is refunded when the traveller has rebooked', async () => {
    const { backend, booking, payment } = await setUpExpired();
    const listing = await backend.getRecord('listings', booking.listingId);
    await backend.createBooking({
      travellerId: booking.travellerId,
      departure: await backend.createDeparture({ listing, daysAhead: 40 }),
    });
    expect(await backend.finishPayment(payment)).toMatchObject({
      status: 'expired',
      refundedPaisa: payment.amountPaisa,
    });
  });
});

test('a balance paid at 23:58 and pending at midnight does not forfeit the deposit', async () => {
  const backend = createTestBackend();
  const booking = await backend.createBooking({ status: 'confirmed' });
  backend.setTime(booking.payBy - 2 * MINUTE_MS);
  await backend.finishPayment(await backend.startPayment(booking), 'delay');
  await backend.runSweepsAt(booking.payBy + HOUR_MS);
  backend.wallet.decideDelayedPayments('completed');
  await backend.runSweepsAt(booking.payBy + 2 * HOUR_MS);
  expect((await backend.getRecord('bookings', booking.id)).status).toBe('fully_paid');
});

test("a deposit above the wallet's cap is paid in parts", async () => {
  const backend = createTestBackend();
  const departure = await backend.createDeparture({
    listing: await backend.createListing({ pricePaisa: 75_000_000 }),
  });
  const booking = await backend.createBooking({ departure, status: 'deposit_paid' });
  expect(booking.credits.map(({ amountPaisa }) => amountPaisa)).toEqual([20_000_000, 10_000_000]);
});

test("a part never leaves a remainder below the wallet's minimum", () => {
  expect(calculateNextPart({ minPaymentPaisa: 10, maxPaymentPaisa: 100 }, 103)).toBe(93);
});

test("a deposit below the wallet's minimum is refused", async () => {
  const backend = createTestBackend();
  backend.wallet.minPaymentPaisa = 5_000_000;
  await expect(backend.createBooking()).rejects.toThrow('below_wallet_minimum');
});

describe('a refund', () => {
  async function setUpDeclined(walletBehaviour) {
    const { backend, booking, payment } = await setUp();
    await backend.finishPayment(payment);
    await backend.callAction(booking.operatorId, 'bookings.decline', {
      bookingId: booking.id,
      reason: 'Full',
    });
    backend.wallet.setBehaviour(walletBehaviour);
    return { backend, payment, readRefund: () => backend.getRecord('refunds', payment.id) };
  }

  test('that times out after sending the money is completed by a lookup', async () => {
    const { backend, payment, readRefund } = await setUpDeclined({ refundMode: 'timeout' });
    await backend.runSweeps();
    await backend.runSweepsAt(payment.createdAt + HOUR_MS);
    expect(await readRefund()).toMatchObject({ state: 'done', attemptCount: 2 });
    expect(backend.wallet.getEntry(payment.providerRef).refundedPaisa).toBe(payment.amountPaisa);
  });

  test('that the wallet refuses needs a person', async () => {
    const { backend, readRefund } = await setUpDeclined({ refundMode: 'refuse' });
    await backend.runSweeps();
    expect((await readRefund()).state).toBe('needs_person');
  });

  test('needs a person after six failed attempts', async () => {
    const { backend, payment, readRefund } = await setUpDeclined({ paymentMode: 'outage' });
    for (let hour = 0; hour < 6; hour += 1)
      await backend.runSweepsAt(payment.createdAt + hour * HOUR_MS);
    expect((await readRefund()).state).toBe('needs_person');
  });
});
