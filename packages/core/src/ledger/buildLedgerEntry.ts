import { getProblemDeadline } from '../bookings/problemWindow';
import { getLatestEntry, isLive, type Booking } from '../bookings/records';
import type { EpochMs } from '../dates/durations';
import type { LedgerEntry } from './records';

function getReleaseTime(booking: Booking): EpochMs | null {
  if (isLive(booking) || booking.problemState === 'open') return null;
  return booking.status === 'completed' ? getProblemDeadline(booking) : getLatestEntry(booking).at;
}

export function buildLedgerEntry(booking: Booking): LedgerEntry {
  const { id, operatorId, reference, startDate, status, paidPaisa, refundedPaisa, createdAt } =
    booking;
  const voucherPaisa = status === 'completed' ? booking.discountPaisa : 0;
  return {
    id,
    operatorId,
    reference,
    startDate,
    status,
    refundedPaisa,
    voucherPaisa,
    createdAt,
    title: booking.trip.title,
    collectedPaisa: paidPaisa + refundedPaisa,
    forfeitedPaisa: status === 'cancelled' ? paidPaisa : 0,
    earnedPaisa: paidPaisa + voucherPaisa,
    releaseAt: getReleaseTime(booking),
  };
}
