import { expect, test } from 'vitest';
import { HOUR_MS } from '../dates/durations';
import { toInstant } from '../dates/nepalDate';
import { applyBookingEvent } from './applyBookingEvent';

const TIMES = {
  booked: toInstant('2027-03-01', '10:00'),
  holdEnd: toInstant('2027-03-01', '10:30'),
  lateWindowEnd: toInstant('2027-03-01', '11:30'),
  answerBy: toInstant('2027-03-04', '10:00'),
  lastSecondToPay: Date.parse('2027-03-24T18:14:59Z'),
  payBy: Date.parse('2027-03-24T18:15:00Z'),
  start: toInstant('2027-03-31', '06:30'),
  dayAfterStart: toInstant('2027-04-01'),
};

function createBooking(status, paidPaisa) {
  return {
    status,
    paidPaisa,
    totalPaisa: 100,
    depositPaisa: 20,
    refundedPaisa: 0,
    travellers: 2,
    history: [],
    credits: [{ paymentId: 'payment', amountPaisa: paidPaisa }],
    startDate: '2027-03-31',
    startAt: TIMES.start,
    holdExpiresAt: TIMES.holdEnd,
    answerBy: TIMES.answerBy,
    payBy: TIMES.payBy,
  };
}

test.each([
  ['pending_payment', 20, 'deposit_covered', 'booked', 'deposit_paid', 0, 0],
  ['pending_payment', 0, 'payment_refused', 'booked', 'pending_payment', 0, 0],
  ['pending_payment', 5, 'hold_expired', 'holdEnd', 'expired', 5, -2],
  ['pending_payment', 5, 'traveller_cancelled', 'booked', 'cancelled', 5, -2],
  ['expired', 20, 'deposit_covered', 'holdEnd', 'deposit_paid', 0, 2],
  ['deposit_paid', 20, 'operator_confirmed', 'booked', 'confirmed', 0, 0],
  ['deposit_paid', 100, 'operator_confirmed', 'booked', 'fully_paid', 0, 0],
  ['deposit_paid', 20, 'operator_declined', 'booked', 'cancelled', 20, -2],
  ['deposit_paid', 20, 'answer_timed_out', 'answerBy', 'cancelled', 20, -2],
  ['deposit_paid', 20, 'traveller_cancelled', 'booked', 'cancelled', 0, -2],
  ['deposit_paid', 20, 'traveller_cancelled', 'answerBy', 'cancelled', 20, -2],
  ['confirmed', 100, 'balance_covered', 'booked', 'fully_paid', 0, 0],
  ['confirmed', 50, 'balance_overdue', 'payBy', 'cancelled', 30, -2],
  ['confirmed', 50, 'traveller_cancelled', 'booked', 'cancelled', 30, -2],
  ['fully_paid', 100, 'traveller_cancelled', 'lastSecondToPay', 'cancelled', 80, -2],
  ['fully_paid', 100, 'traveller_cancelled', 'payBy', 'cancelled', 0, -2],
  ['fully_paid', 100, 'operator_cancelled', 'start', 'cancelled', 100, -2],
  ['confirmed', 20, 'admin_cancelled', 'booked', 'cancelled', 20, -2],
  ['fully_paid', 100, 'trip_completed', 'dayAfterStart', 'completed', 0, 0],
])(
  '%s with %i paid, on %s at %s, becomes %s and refunds %i',
  (from, paidPaisa, event, time, status, refundPaisa, seatDelta) => {
    const change = applyBookingEvent(createBooking(from, paidPaisa), event, TIMES[time]);
    expect(change).toMatchObject({
      refundPaisa,
      seatDelta,
      after: { status, paidPaisa: paidPaisa - refundPaisa },
    });
  },
);

test.each([
  ['pending_payment', 19, 'deposit_covered', 'booked'],
  ['pending_payment', 0, 'operator_confirmed', 'booked'],
  ['expired', 20, 'deposit_covered', 'lateWindowEnd'],
  ['expired', 0, 'hold_expired', 'holdEnd'],
  ['deposit_paid', 20, 'operator_confirmed', 'answerBy'],
  ['confirmed', 20, 'balance_overdue', 'lastSecondToPay'],
  ['fully_paid', 100, 'traveller_cancelled', 'start'],
  ['fully_paid', 100, 'trip_completed', 'start'],
  ['cancelled', 20, 'operator_cancelled', 'booked'],
])('%s with %i paid refuses %s at %s', (from, paidPaisa, event, time) => {
  expect(() => applyBookingEvent(createBooking(from, paidPaisa), event, TIMES[time])).toThrow(
    'status_conflict',
  );
});

test('answerBy is the start time when that is under 72 hours away', () => {
  const change = applyBookingEvent(
    createBooking('pending_payment', 20),
    'deposit_covered',
    TIMES.start - 3 * HOUR_MS,
  );
  expect(change.after.answerBy).toBe(TIMES.start);
});

test('a late confirmation leaves 24 hours to pay', () => {
  const booking = { ...createBooking('deposit_paid', 20), answerBy: TIMES.start };
  expect(applyBookingEvent(booking, 'operator_confirmed', TIMES.payBy).after.payBy).toBe(
    TIMES.payBy + 24 * HOUR_MS,
  );
});
