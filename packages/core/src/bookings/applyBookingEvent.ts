import { DAY_MS, HOUR_MS, type EpochMs } from '../dates/durations';
import { ActionError } from '../errors';
import { findTransition, getDeadline, type Transition } from './bookingTable';
import { debitBooking } from './credits';
import { holdsSeats, type Booking, type BookingEvent, type PaymentShare } from './records';
import { getNextReminderTime } from './reminders';

export const ANSWER_HOURS = 72;
const MIN_TIME_TO_PAY_MS = DAY_MS;

export interface EventDetails {
  reason?: string;
  /** The refund for `problem_upheld`. */
  awardedPaisa?: number;
}

/** Everything that one transition changes. The server commits it in one transaction. */
export interface BookingChange {
  event: BookingEvent;
  at: EpochMs;
  before: Booking;
  after: Booking;
  refundPaisa: number;
  /** Sums to `refundPaisa`. */
  refunds: PaymentShare[];
  /** Added to the departure's `seatsTaken`. */
  seatDelta: number;
}

function calculateRefund(booking: Booking, transition: Transition, awardedPaisa = 0): number {
  switch (transition.refund) {
    case 'all':
      return booking.paidPaisa;
    case 'balance':
      return Math.max(0, booking.paidPaisa - booking.depositPaisa);
    case 'awarded':
      return Math.min(awardedPaisa, booking.paidPaisa);
    default:
      return 0;
  }
}

function countHeldSeats(booking: Booking): number {
  return holdsSeats(booking) ? booking.travellers : 0;
}

/** Pure, so screens preview with it. Throws `status_conflict` when the table has no matching row. */
export function applyBookingEvent(
  before: Booking,
  event: BookingEvent,
  now: EpochMs,
  details: EventDetails = {},
): BookingChange {
  const transition = findTransition(before, event, now);
  if (!transition) throw new ActionError('status_conflict');

  const refundPaisa = calculateRefund(before, transition, details.awardedPaisa);
  const { booking: debited, refunds } = debitBooking(before, refundPaisa);
  const after: Booking = {
    ...debited,
    status: transition.to,
    history: [...before.history, { event, at: now, refundPaisa }],
    reason: details.reason ?? null,
  };
  if (event === 'deposit_covered') {
    after.answerBy = Math.min(now + ANSWER_HOURS * HOUR_MS, before.startAt);
  }
  if (event === 'operator_confirmed') {
    after.payBy = Math.max(before.payBy, now + MIN_TIME_TO_PAY_MS);
  }
  after.deadlineAt = getDeadline(after);
  after.nextReminderAt = getNextReminderTime(after, now);

  return {
    event,
    at: now,
    before,
    after,
    refundPaisa,
    refunds,
    seatDelta: countHeldSeats(after) - countHeldSeats(before),
  };
}
