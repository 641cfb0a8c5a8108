import type { BookingEvent } from '../bookings/records';
import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export type PaymentKind = 'deposit' | 'balance';
export type PaymentState = 'initiated' | 'completed' | 'failed';

/** Where to send the payer: a URL to open, or a form to post. */
export type PaymentRedirect =
  { method: 'GET'; url: string } | { method: 'POST'; url: string; fields: Record<string, string> };

export interface Payment {
  id: string;
  bookingId: string;
  travellerId: string;
  operatorId: string;
  kind: PaymentKind;
  amountPaisa: number;
  /** Null until the wallet has accepted the attempt. */
  providerRef: string | null;
  redirect: PaymentRedirect | null;
  state: PaymentState;
  /** The payer has submitted the payment and the wallet has not decided it. */
  isProcessing: boolean;
  /** Undecided for so long that staff must ask the wallet. */
  needsAttention: boolean;
  /** Staff have taken it off their list. */
  isDismissed: boolean;
  /** When the sweep looks the payment up next. Null once it is decided. */
  nextLookupAt: EpochMs | null;
  /** What the wallet took, which can differ from `amountPaisa`. */
  receivedPaisa: number;
  completedAt: EpochMs | null;
  createdAt: EpochMs;
}

export type RefundState = 'pending' | 'done' | 'needs_person';

/** A payment is refunded at most once, so a refund has its payment's id. */
export interface Refund {
  id: string;
  bookingId: string;
  travellerId: string;
  paymentId: string;
  amountPaisa: number;
  /** `not_owed` is a late, double or wrong payment that never counted towards the booking. */
  cause: BookingEvent | 'not_owed';
  state: RefundState;
  attemptCount: number;
  /** Null unless the state is `pending`. */
  nextAttemptAt: EpochMs | null;
  /** Set when staff sent the money by hand. */
  transferReference: string | null;
  createdAt: EpochMs;
}

export const paymentCollections = {
  payments: declareType<Payment>(),
  refunds: declareType<Refund>(),
};
