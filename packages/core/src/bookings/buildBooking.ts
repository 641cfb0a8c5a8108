import type { User } from '../accounts/records';
import { MINUTE_MS, type EpochMs } from '../dates/durations';
import { getEndOfDay, toInstant } from '../dates/nepalDate';
import { getEndDate } from '../listings/availability';
import type { Departure, Listing } from '../listings/records';
import { quoteBooking } from './quoteBooking';
import type { BookedTrip, Booking } from './records';

export const HOLD_MINUTES = 30;

export interface BookingRequest {
  id: string;
  reference: string;
  traveller: Pick<User, 'id' | 'name'>;
  contactPhone: string;
  operatorPhone: string;
  listing: Listing;
  departure: Departure;
  travellers: number;
  voucher?: { id: string; discountPaisa: number };
  now: EpochMs;
}

function copyTrip(listing: Listing, operatorPhone: string): BookedTrip {
  return {
    title: listing.title,
    category: listing.category,
    region: listing.region,
    days: listing.days,
    maxAltitudeM: listing.maxAltitudeM,
    route: listing.route,
    inclusionKinds: listing.inclusionKinds,
    inclusions: listing.inclusions,
    startTime: listing.startTime,
    meetingPoint: listing.meetingPoint,
    operatorName: listing.operatorName,
    photoId: listing.photos[0] ?? null,
    operatorPhone,
  };
}

/** A new booking in `pending_payment`. */
export function buildBooking(request: BookingRequest): Booking {
  const { traveller, listing, departure, travellers, voucher, now } = request;
  const discountPaisa = voucher?.discountPaisa;
  const { pricePaisa } = listing;
  const { startDate } = departure;
  const quote = quoteBooking({
    pricePaisa,
    travellers,
    startDate,
    discountPaisa,
    now: new Date(now),
  });
  const holdExpiresAt = now + HOLD_MINUTES * MINUTE_MS;
  return {
    id: request.id,
    reference: request.reference,
    travellerId: traveller.id,
    travellerName: traveller.name,
    contactPhone: request.contactPhone,
    operatorId: listing.operatorId,
    listingId: listing.id,
    departureId: departure.id,
    trip: copyTrip(listing, request.operatorPhone),
    startDate,
    endDate: getEndDate(listing, startDate),
    startAt: toInstant(startDate, listing.startTime),
    travellers,
    pricePaisa,
    guests: [],
    voucherId: voucher?.id ?? null,
    discountPaisa: quote.discountPaisa,
    totalPaisa: quote.totalPaisa,
    depositPaisa: quote.depositPaisa,
    balancePaisa: quote.balancePaisa,
    balanceDueDate: quote.balanceDueDate,
    paidPaisa: 0,
    refundedPaisa: 0,
    credits: [],
    status: 'pending_payment',
    openPaymentId: null,
    holdExpiresAt,
    answerBy: null,
    payBy: getEndOfDay(quote.balanceDueDate),
    deadlineAt: holdExpiresAt,
    nextReminderAt: null,
    invoices: [],
    problemState: null,
    history: [{ event: 'booked', at: now, refundPaisa: 0 }],
    reason: null,
    createdAt: now,
  };
}
