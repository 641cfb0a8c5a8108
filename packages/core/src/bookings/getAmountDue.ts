import type { EpochMs } from '../dates/durations';
import type { PaymentKind } from '../payments/records';
import type { Booking } from './records';

export interface AmountDue {
  kind: PaymentKind;
  amountPaisa: number;
}

/** What the traveller can start paying at `now`, or null when no payment is accepted. */
export function getAmountDue(booking: Booking, now: EpochMs): AmountDue | null {
  if (booking.status === 'pending_payment' && now < booking.holdExpiresAt) {
    return { kind: 'deposit', amountPaisa: booking.depositPaisa - booking.paidPaisa };
  }
  if (booking.status === 'confirmed' && now < booking.payBy) {
    return { kind: 'balance', amountPaisa: booking.totalPaisa - booking.paidPaisa };
  }
  return null;
}
