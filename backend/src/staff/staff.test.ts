import { DAY_MS, getEndOfDay, sumBy, toNepalDate } from '@goreto/core';
import { describe, expect, test } from 'vitest';
import {
  createCompletedBooking,
  createProblem,
  createStuckPayment,
  createStuckRefund,
} from '../../../test/staff/scenarios';
import { createTestBackend } from '../../../test/support/createTestBackend';

const reason = 'Checked with both sides.';
const ALREADY_SETTLED = { code: 'already_settled' };

async function setUp() {
  const backend = createTestBackend();
  const adminId = await backend.createAccount({ role: 'admin' });
  const callAsAdmin = (name, input) => backend.callAction(adminId, name, input);
  return {
    backend,
    callAsAdmin,
    getStatement: (operatorId) => callAsAdmin('account.getStatement', { operatorId }),
    recordPayout: (operatorId, amount, transferReference = 'BANK-1') =>
      callAsAdmin('staff.recordPayout', { operatorId, amount, transferReference }),
  };
}

describe('the overview', () => {
  test.each(['day', 'week', 'month'])('by %s equals a recount of the records', async (period) => {
    const { backend, callAsAdmin } = await setUp();
    for (const daysAgo of [3, 20, 100, 400]) await createCompletedBooking(backend, { daysAgo });
    await createStuckRefund(backend);
    await createStuckPayment(backend);
    const [bookings, payments, refunds] = await Promise.all(
      ['bookings', 'payments', 'refunds'].map((name) => backend.listRecords(name)),
    );

    const { periods } = await callAsAdmin('staff.getOverview', { period });

    const expectedPeriods = periods.map(({ fromDate, toDate }) => {
      const isInPeriod = (time) =>
        time && toNepalDate(time) >= fromDate && toNepalDate(time) <= toDate;
      return {
        fromDate,
        toDate,
        bookingCount: bookings.filter(({ createdAt }) => isInPeriod(createdAt)).length,
        takenPaisa: sumBy(payments, (payment) =>
          isInPeriod(payment.completedAt) ? payment.receivedPaisa : 0,
        ),
        refundedPaisa: sumBy(refunds, (refund) =>
          isInPeriod(refund.createdAt) ? refund.amountPaisa : 0,
        ),
      };
    });
    expect(periods).toEqual(expectedPeriods);
    expect(sumBy(periods, ({ bookingCount }) => bookingCount)).toBe(
      { day: 3, week: 4, month: 5 }[period],
    );
  });

  test('turns the day at midnight in Nepal', async () => {
    const { backend, callAsAdmin } = await setUp();
    backend.setTime(getEndOfDay('2027-03-01') - 1);
    await backend.createBooking();
    backend.advanceTime(1);
    await backend.createBooking();
    const { periods } = await callAsAdmin('staff.getOverview', { period: 'day' });
    expect(periods.slice(-2)).toMatchObject([
      { fromDate: '2027-03-01', bookingCount: 1 },
      { fromDate: '2027-03-02', bookingCount: 1 },
    ]);
  });

  test('ranks regions by their bookings in the period', async () => {
    const { backend, callAsAdmin } = await setUp();
    for (const region of ['everest', 'rara', 'rara'])
      await createCompletedBooking(backend, { region, daysAgo: 2 });
    await createCompletedBooking(backend, { region: 'dolpo', daysAgo: 20 });
    expect((await callAsAdmin('staff.getOverview', { period: 'day' })).topRegions).toEqual([
      { region: 'rara', bookingCount: 2 },
      { region: 'everest', bookingCount: 1 },
    ]);
  });
});

describe('a problem', () => {
  test('is recorded once when its report is repeated', async () => {
    const { backend } = await setUp();
    const description = 'The guide never came.';
    const { id, travellerId } = await createProblem(backend, description);
    await backend.callAction(travellerId, 'bookings.reportProblem', { bookingId: id, description });
    expect(await backend.listRecords('notices', { key: 'operator.problem_reported' })).toHaveLength(
      1,
    );
  });
  test('cannot be reported on the fourth day after the trip', async () => {
    const { backend } = await setUp();
    const { id, travellerId } = await createCompletedBooking(backend, { daysAgo: 4 });
    const report = backend.callAction(travellerId, 'bookings.reportProblem', {
      bookingId: id,
      description: 'Late.',
    });
    await expect(report).rejects.toMatchObject({ code: 'problem_not_allowed' });
  });

  test('holds the earnings until it is dismissed', async () => {
    const { backend, callAsAdmin, getStatement } = await setUp();
    const { id, operatorId } = await createProblem(backend);
    backend.advanceTime(10 * DAY_MS);
    expect(await getStatement(operatorId)).toMatchObject({ heldPaisa: 10_000_000, owedPaisa: 0 });
    await callAsAdmin('staff.dismissProblem', { bookingId: id, reason });
    expect(await getStatement(operatorId)).toMatchObject({ heldPaisa: 0, owedPaisa: 10_000_000 });
  });

  test("that is upheld is refunded out of the operator's earnings", async () => {
    const { backend, callAsAdmin, getStatement } = await setUp();
    const { id, operatorId } = await createProblem(backend);
    await callAsAdmin('staff.upholdProblem', { bookingId: id, amount: '30k', reason });
    backend.advanceTime(10 * DAY_MS);
    await backend.runSweeps();
    expect([...backend.wallet.entries.values()]).toMatchObject([{ refundedPaisa: 3_000_000 }]);
    expect(await getStatement(operatorId)).toMatchObject({ owedPaisa: 7_000_000 });
  });

  test('stays open when the refund is above what was paid', async () => {
    const { backend, callAsAdmin } = await setUp();
    const { id } = await createProblem(backend);
    const decision = callAsAdmin('staff.upholdProblem', {
      bookingId: id,
      amount: '100,001',
      reason,
    });
    await expect(decision).rejects.toMatchObject({ code: 'amount_above_limit' });
    expect(await backend.getRecord('problems', id)).toMatchObject({ state: 'open' });
  });

  test('is settled by only one of two concurrent decisions', async () => {
    const { backend, callAsAdmin } = await setUp();
    const { id: bookingId } = await createProblem(backend);
    const results = await Promise.allSettled([
      callAsAdmin('staff.upholdProblem', { bookingId, amount: '30k', reason }),
      callAsAdmin('staff.dismissProblem', { bookingId, reason }),
    ]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: ALREADY_SETTLED },
    ]);
  });
});

describe('a payout', () => {
  test('cannot include money that could still be refunded', async () => {
    const { backend, recordPayout } = await setUp();
    const { operatorId } = await createCompletedBooking(backend, { daysAgo: 3 });
    await expect(recordPayout(operatorId, '1')).rejects.toMatchObject({
      values: { limitPaisa: 0 },
    });
  });

  test('is refused when concurrent payouts would exceed what is owed', async () => {
    const { backend, getStatement, recordPayout } = await setUp();
    const { operatorId } = await createCompletedBooking(backend);
    await Promise.allSettled(
      ['A', 'B', 'C'].map((transferReference) =>
        recordPayout(operatorId, '40k', transferReference),
      ),
    );
    expect(await getStatement(operatorId)).toMatchObject({
      paidOutPaisa: 8_000_000,
      owedPaisa: 2_000_000,
    });
  });

  test('is recorded once per transfer', async () => {
    const { backend, recordPayout } = await setUp();
    const { operatorId } = await createCompletedBooking(backend);
    await recordPayout(operatorId, '10k', 'BANK-1');
    await expect(recordPayout(operatorId, '10k', 'bank-1')).rejects.toMatchObject({
      code: 'transfer_recorded',
    });
  });
});

describe('a stuck refund', () => {
  test('that was sent by hand cannot be retried', async () => {
    const { backend, callAsAdmin } = await setUp();
    const { refundId } = await createStuckRefund(backend);
    await callAsAdmin('staff.recordManualRefund', { refundId, transferReference: 'BANK-1' });
    await expect(callAsAdmin('staff.retryRefund', { refundId })).rejects.toMatchObject(
      ALREADY_SETTLED,
    );
    expect([...backend.wallet.entries.values()]).toMatchObject([{ refundedPaisa: 0 }]);
  });

  test('returns to staff when the wallet refuses the retry', async () => {
    const { backend, callAsAdmin } = await setUp();
    const { refundId } = await createStuckRefund(backend);
    backend.wallet.setBehaviour({ refundMode: 'refuse' });
    expect(await callAsAdmin('staff.retryRefund', { refundId })).toMatchObject({
      state: 'needs_person',
    });
  });
});

describe('a stuck payment', () => {
  test('stays off the list after it is dismissed', async () => {
    const { backend, callAsAdmin } = await setUp();
    const { paymentId } = await createStuckPayment(backend);
    await callAsAdmin('staff.dismissPayment', { paymentId });
    expect(await callAsAdmin('staff.lookUpPayment', { paymentId })).toMatchObject({
      state: 'initiated',
      needsAttention: false,
    });
  });

  test('that completes after staff cancelled its booking is refunded', async () => {
    const { backend, callAsAdmin } = await setUp();
    const { booking, paymentId } = await createStuckPayment(backend);
    await callAsAdmin('staff.cancelBooking', { bookingId: booking.id, reason });
    backend.wallet.decideDelayedPayments('completed');
    await callAsAdmin('staff.lookUpPayment', { paymentId });
    expect(await backend.getRecord('refunds', paymentId)).toMatchObject({
      amountPaisa: 8_000_000,
      cause: 'not_owed',
    });
  });
});
