import type { EpochMs } from '../dates/durations';
import type { NepalDate } from '../dates/nepalDate';
import { declareType } from '../declareType';
import type { Listing } from '../listings/records';
import type { PaymentKind } from '../payments/records';
import type { ProblemState } from '../staff/records';

export const LIVE_STATUSES = [
  'pending_payment',
  'deposit_paid',
  'confirmed',
  'fully_paid',
] as const;
/** The statuses whose travellers count towards `seatsTaken`. */
export const SEAT_HOLDING_STATUSES = [...LIVE_STATUSES, 'completed'] as const;
export const BOOKING_STATUSES = [...SEAT_HOLDING_STATUSES, 'cancelled', 'expired'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export type BookingEvent =
  | 'deposit_covered'
  | 'balance_covered'
  | 'payment_refused'
  | 'hold_expired'
  | 'operator_confirmed'
  | 'operator_declined'
  | 'answer_timed_out'
  | 'balance_overdue'
  | 'traveller_cancelled'
  | 'operator_cancelled'
  | 'admin_cancelled'
  | 'trip_completed'
  | 'problem_upheld';

export interface HistoryEntry {
  event: BookingEvent | 'booked';
  at: EpochMs;
  refundPaisa: number;
}

/** The listing and operator as they were at booking time. Later edits do not change it. */
export type BookedTrip = Pick<
  Listing,
  | 'title'
  | 'category'
  | 'region'
  | 'days'
  | 'maxAltitudeM'
  | 'route'
  | 'inclusionKinds'
  | 'inclusions'
  | 'startTime'
  | 'meetingPoint'
  | 'operatorName'
> & { photoId: string | null; operatorPhone: string };

/** A part of one payment. A wallet refunds by payment, so every amount remembers its source. */
export interface PaymentShare {
  paymentId: string;
  amountPaisa: number;
}

/** A member of the party, for permits. */
export interface Guest {
  name: string;
  nationality: string;
}

export interface Booking {
  id: string;
  /** A short code to read over the phone. */
  reference: string;
  travellerId: string;
  travellerName: string;
  contactPhone: string;
  operatorId: string;
  listingId: string;
  departureId: string;
  trip: BookedTrip;
  startDate: NepalDate;
  endDate: NepalDate;
  startAt: EpochMs;
  travellers: number;
  guests: Guest[];
  pricePaisa: number;
  voucherId: string | null;
  discountPaisa: number;
  totalPaisa: number;
  depositPaisa: number;
  balancePaisa: number;
  balanceDueDate: NepalDate;
  /** Net of refunds. */
  paidPaisa: number;
  refundedPaisa: number;
  /** Sums to `paidPaisa`. */
  credits: PaymentShare[];
  status: BookingStatus;
  /** The payment attempt that a new request to pay reuses. */
  openPaymentId: string | null;
  holdExpiresAt: EpochMs;
  answerBy: EpochMs | null;
  payBy: EpochMs;
  /** When the current status times out. The sweep queries this field. */
  deadlineAt: EpochMs | null;
  nextReminderAt: EpochMs | null;
  invoices: { id: string; number: string; kind: PaymentKind }[];
  problemState: ProblemState | null;
  history: HistoryEntry[];
  /** What an operator or admin gave as the reason for the latest event. */
  reason: string | null;
  createdAt: EpochMs;
}

/** One traveller's unpaid holds, keyed by user id, so that the hold limits cost one read. */
export interface TravellerHolds {
  bookingIdByDeparture: Record<string, string>;
  lapsedAtByBooking: Record<string, EpochMs>;
}

export function isLive({ status }: Pick<Booking, 'status'>): boolean {
  return LIVE_STATUSES.some((liveStatus) => liveStatus === status);
}

export function holdsSeats({ status }: Pick<Booking, 'status'>): boolean {
  return SEAT_HOLDING_STATUSES.some((holdingStatus) => holdingStatus === status);
}

export function getLatestEntry({ id, history }: Booking): HistoryEntry {
  const entry = history.at(-1);
  if (!entry) throw new Error(`Booking ${id} has an empty history`);
  return entry;
}

export const bookingCollections = {
  bookings: declareType<Booking>(),
  travellerHolds: declareType<TravellerHolds>(),
};
