import { HOUR_MS, type EpochMs } from '../dates/durations';
import { getEndOfDay } from '../dates/nepalDate';
import { LIVE_STATUSES, type Booking, type BookingEvent, type BookingStatus } from './records';

const LATE_DEPOSIT_WINDOW_MS = HOUR_MS;

/** The event that the sweep applies when a live status reaches its deadline. */
export const TIMEOUT_EVENTS: Partial<Record<BookingStatus, BookingEvent>> = {
  pending_payment: 'hold_expired',
  deposit_paid: 'answer_timed_out',
  confirmed: 'balance_overdue',
  fully_paid: 'trip_completed',
};

export function getDeadline(booking: Booking): EpochMs | null {
  switch (booking.status) {
    case 'pending_payment':
      return booking.holdExpiresAt;
    case 'deposit_paid':
      return booking.answerBy;
    case 'confirmed':
      return booking.payBy;
    case 'fully_paid':
      return getEndOfDay(booking.startDate);
    default:
      return null;
  }
}

function isPastDeadline(booking: Booking, now: EpochMs): boolean {
  return now >= (getDeadline(booking) ?? Infinity);
}

const GUARDS = {
  beforeDeadline: (booking, now) => !isPastDeadline(booking, now),
  pastDeadline: isPastDeadline,
  beforePayBy: (booking, now) => now < booking.payBy,
  beforeStart: (booking, now) => now < booking.startAt,
  withinLateWindow: (booking, now) => now < booking.holdExpiresAt + LATE_DEPOSIT_WINDOW_MS,
  depositPaid: (booking) => booking.paidPaisa >= booking.depositPaisa,
  totalPaid: (booking) => booking.paidPaisa >= booking.totalPaisa,
} satisfies Record<string, (booking: Booking, now: EpochMs) => boolean>;

export interface Transition {
  from: readonly BookingStatus[];
  event: BookingEvent;
  when?: (keyof typeof GUARDS)[];
  to: BookingStatus;
  /** `balance` is whatever was paid above the deposit; `awarded` is an amount set by an admin. */
  refund?: 'all' | 'balance' | 'awarded';
}

/** The life cycle of a booking. The first row that matches applies. */
// prettier-ignore
export const BOOKING_TABLE: readonly Transition[] = [
  { from: ['pending_payment'], event: 'deposit_covered', when: ['depositPaid'], to: 'deposit_paid' },
  { from: ['pending_payment'], event: 'payment_refused', to: 'pending_payment' },
  { from: ['pending_payment'], event: 'hold_expired', when: ['pastDeadline'], to: 'expired', refund: 'all' },
  { from: ['pending_payment'], event: 'traveller_cancelled', to: 'cancelled', refund: 'all' },

  // Wallet links outlive the hold. The server also requires the seats to be still on sale.
  { from: ['expired'], event: 'deposit_covered', when: ['depositPaid', 'withinLateWindow'], to: 'deposit_paid' },

  { from: ['deposit_paid'], event: 'operator_confirmed', when: ['beforeDeadline', 'totalPaid'], to: 'fully_paid' },
  { from: ['deposit_paid'], event: 'operator_confirmed', when: ['beforeDeadline'], to: 'confirmed' },
  { from: ['deposit_paid'], event: 'operator_declined', to: 'cancelled', refund: 'all' },
  { from: ['deposit_paid'], event: 'answer_timed_out', when: ['pastDeadline'], to: 'cancelled', refund: 'all' },
  // The full refund is owed from answerBy on, even if the sweep has not run yet.
  { from: ['deposit_paid'], event: 'traveller_cancelled', when: ['pastDeadline'], to: 'cancelled', refund: 'all' },

  { from: ['confirmed'], event: 'balance_covered', when: ['totalPaid'], to: 'fully_paid' },
  { from: ['confirmed'], event: 'payment_refused', to: 'confirmed' },
  { from: ['confirmed'], event: 'balance_overdue', when: ['pastDeadline'], to: 'cancelled', refund: 'balance' },
  { from: ['deposit_paid', 'confirmed'], event: 'traveller_cancelled', to: 'cancelled', refund: 'balance' },

  { from: ['fully_paid'], event: 'traveller_cancelled', when: ['beforePayBy', 'beforeStart'], to: 'cancelled', refund: 'balance' },
  { from: ['fully_paid'], event: 'traveller_cancelled', when: ['beforeStart'], to: 'cancelled' },
  { from: ['fully_paid'], event: 'trip_completed', when: ['pastDeadline'], to: 'completed' },

  { from: LIVE_STATUSES, event: 'operator_cancelled', to: 'cancelled', refund: 'all' },
  { from: LIVE_STATUSES, event: 'admin_cancelled', to: 'cancelled', refund: 'all' },
  { from: ['completed'], event: 'problem_upheld', to: 'completed', refund: 'awarded' },
];

export function findTransition(
  booking: Booking,
  event: BookingEvent,
  now: EpochMs,
): Transition | undefined {
  return BOOKING_TABLE.find(
    (row) =>
      row.event === event &&
      row.from.includes(booking.status) &&
      (row.when ?? []).every((guardName) => GUARDS[guardName](booking, now)),
  );
}

export function isEventAllowed(booking: Booking, event: BookingEvent, now: EpochMs): boolean {
  return findTransition(booking, event, now) !== undefined;
}
