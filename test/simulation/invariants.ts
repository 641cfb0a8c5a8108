import { sumBy } from '@goreto/core';
import { expect } from 'vitest';

const COLLECTIONS = [
  'bookings',
  'departures',
  'refunds',
  'invoices',
  'payouts',
  'users',
  'pointsEntries',
  'vouchers',
  'operators',
];
const FULL_REFUND_EVENTS = [
  'hold_expired',
  'operator_declined',
  'answer_timed_out',
  'operator_cancelled',
  'admin_cancelled',
];

const hasEnded = ({ status }) => status === 'cancelled' || status === 'expired';
const hasEvent = (booking, name) => booking.history.some(({ event }) => event === name);

/** What the terms say is kept, worked out from the history without the booking table. */
function getExpectedKeptPaisa(booking) {
  const { event, at, refundPaisa } = booking.history.at(-1);
  if (booking.status === 'completed' || booking.status === 'fully_paid')
    return booking.totalPaisa - refundPaisa;
  if (!hasEnded(booking)) return booking.paidPaisa;
  if (FULL_REFUND_EVENTS.includes(event) || !hasEvent(booking, 'deposit_covered')) return 0;
  if (!hasEvent(booking, 'operator_confirmed') && at >= booking.answerBy) return 0;
  return hasEvent(booking, 'balance_covered') && at >= booking.payBy
    ? booking.totalPaisa
    : booking.depositPaisa;
}

function assertSeats({ bookings, departures }) {
  for (const { id, seatsTaken, capacity } of departures) {
    const holders = bookings.filter((booking) => booking.departureId === id && !hasEnded(booking));
    expect(seatsTaken, 'seatsTaken').toBe(sumBy(holders, ({ travellers }) => travellers));
    expect(seatsTaken, 'seatsTaken').toBeLessThanOrEqual(capacity);
  }
}

function assertWalletBooks({ bookings, refunds }, wallet, paymentsByReference) {
  for (const booking of bookings) {
    let netPaisa = 0;
    for (const entry of wallet.entries.values()) {
      const payment = paymentsByReference.get(entry.providerRef);
      // Money that no lookup has found yet is counted once the run has drained.
      if (
        entry.bookingId !== booking.id ||
        entry.state !== 'completed' ||
        payment.state === 'initiated'
      )
        continue;
      const recordedPaisa =
        refunds.find(({ paymentId }) => paymentId === payment.id)?.amountPaisa ?? 0;
      netPaisa += entry.amountPaisa - Math.max(recordedPaisa, entry.refundedPaisa);
    }
    expect(netPaisa, 'wallet takings less refunds').toBe(getExpectedKeptPaisa(booking));
  }
}

async function assertOperatorAccounts({ bookings, operators, payouts, invoices }, backend) {
  const now = backend.context.clock.now();
  const isPastProblemWindow = ({ endDate }) =>
    now >= Date.parse(`${endDate}T00:00+05:45`) + 4 * 86_400_000;
  const isFinal = (booking) =>
    hasEnded(booking) || (booking.status === 'completed' && isPastProblemWindow(booking));
  for (const { id: operatorId } of operators) {
    const isOwn = (record) => record.operatorId === operatorId;
    const released = bookings.filter(
      (booking) => isOwn(booking) && isFinal(booking) && booking.problemState !== 'open',
    );
    const earnedPaisa = sumBy(
      released,
      (booking) => getExpectedKeptPaisa(booking) + (hasEnded(booking) ? 0 : booking.discountPaisa),
    );
    const { owedPaisa } = await backend.callAction(operatorId, 'account.getStatement', {
      operatorId,
    });
    expect(owedPaisa, 'owedPaisa').toBe(
      earnedPaisa - sumBy(payouts.filter(isOwn), ({ amountPaisa }) => amountPaisa),
    );
    expect(owedPaisa, 'owedPaisa').toBeGreaterThanOrEqual(0);

    const sequences = invoices.filter(isOwn).map(({ number }) => Number(number.split('-')[1]));
    expect(
      sequences.sort((first, second) => first - second),
      'invoice numbers',
    ).toEqual(sequences.map((_, index) => index + 1));
  }
}

function assertRewards({ users, pointsEntries, vouchers, bookings }) {
  for (const { id, pointsBalance } of users) {
    expect(pointsBalance, 'pointsBalance').toBe(
      sumBy(
        pointsEntries.filter(({ userId }) => userId === id),
        ({ delta }) => delta,
      ),
    );
    expect(pointsBalance, 'pointsBalance').toBeGreaterThanOrEqual(0);
  }
  for (const { id, bookingId } of vouchers) {
    const holders = bookings.filter(
      (booking) => booking.voucherId === id && (!hasEnded(booking) || booking.paidPaisa > 0),
    );
    expect(
      holders.map((booking) => booking.id),
      'voucher holders',
    ).toEqual(bookingId ? [bookingId] : []);
  }
}

export async function assertInvariants(backend) {
  const records = Object.fromEntries(
    await Promise.all(COLLECTIONS.map(async (name) => [name, await backend.listRecords(name)])),
  );
  const payments = await backend.listRecords('payments');
  assertSeats(records);
  assertWalletBooks(
    records,
    backend.wallet,
    new Map(payments.map((payment) => [payment.providerRef, payment])),
  );
  assertRewards(records);
  await assertOperatorAccounts(records, backend);
}
