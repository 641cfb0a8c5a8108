import {
  ActionError,
  buildBooking,
  countSeatsLeft,
  findSaleError,
  findSeatError,
  type Booking,
  type ParsedActionInput,
} from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireService, type Context } from '../context';
import { readRecords } from '../database/readRecords';
import { createKeyedQueue } from '../database/runInQueue';
import { assertPayable } from '../payments/walletLimits';
import { requireAvailableVoucher, setVoucherBooking } from '../rewards/vouchers';
import { deriveId, generateCode } from '../security/hashes';
import { addHold } from './holdLimits';

const REFERENCE_LENGTH = 8;

type SeatRequest = ParsedActionInput<'bookings.create'> & {
  bookingId: string;
  travellerId: string;
};

/** What earlier requests in the queue saw. A hint only: another instance may have changed it. */
interface SeatHint {
  seatsLeft: number;
}

const runInDepartureQueue = createKeyedQueue<SeatHint>(() => ({ seatsLeft: Infinity }));

function assertExpectedAmounts(booking: Booking, request: SeatRequest): void {
  const values = { totalPaisa: booking.totalPaisa, depositPaisa: booking.depositPaisa };
  if (booking.totalPaisa !== request.expectedTotalPaisa) {
    throw new ActionError('price_changed', { values });
  }
  if (booking.depositPaisa !== request.expectedDepositPaisa) {
    throw new ActionError('deposit_changed', { values });
  }
}

function holdSeats(context: Context, request: SeatRequest, hint?: SeatHint): Promise<Booking> {
  const { collections } = context;
  const wallet = requireService(context, 'wallet');
  const bookingReference = collections.bookings.doc(request.bookingId);
  const departureReference = collections.departures.doc(request.departureId);
  const holdsReference = collections.travellerHolds.doc(request.travellerId);

  return context.db.runTransaction(async (transaction) => {
    const [existingBooking, departure, holds, listing, traveller] = await readRecords(transaction, [
      bookingReference,
      departureReference,
      holdsReference,
      collections.listings.doc(request.listingId),
      collections.users.doc(request.travellerId),
    ]);
    if (existingBooking) return existingBooking;
    if (!traveller) throw new ActionError('unauthenticated');
    if (!listing || departure?.listingId !== listing.id) throw new ActionError('not_found');
    if (listing.operatorId === traveller.id) throw new ActionError('own_listing');
    if (hint) hint.seatsLeft = countSeatsLeft(departure);

    const now = context.clock.now();
    const saleError = findSaleError(listing, departure, request.travellers, now);
    if (saleError) throw saleError;
    // A rejection stops sales at once, before the operator's listings have been unpublished.
    const operator = (await transaction.get(collections.operators.doc(listing.operatorId))).data();
    if (operator?.kycStatus !== 'verified') throw new ActionError('listing_unavailable');

    const voucher = request.voucherId
      ? await requireAvailableVoucher(context, transaction, request.voucherId, traveller.id)
      : undefined;
    const booking = buildBooking({
      id: request.bookingId,
      reference: generateCode(REFERENCE_LENGTH),
      traveller,
      contactPhone: request.contactPhone,
      operatorPhone: operator.phone,
      listing,
      departure,
      travellers: request.travellers,
      voucher,
      now,
    });
    assertExpectedAmounts(booking, request);
    assertPayable(wallet, booking);

    transaction.set(holdsReference, addHold(holds, booking));
    transaction.create(bookingReference, booking);
    if (voucher) setVoucherBooking(context, transaction, voucher.id, booking.id);
    transaction.update(departureReference, {
      seatsTaken: departure.seatsTaken + booking.travellers,
    });
    return booking;
  });
}

/** Throws `sold_out` without taking locks. A retry of a request that succeeded passes. */
async function assertNotSoldOut(context: Context, request: SeatRequest): Promise<void> {
  const [existingBooking, departure] = await readRecords(context.db, [
    context.collections.bookings.doc(request.bookingId),
    context.collections.departures.doc(request.departureId),
  ]);
  const seatError = departure && findSeatError(departure, request.travellers);
  if (seatError && !existingBooking) throw seatError;
}

export const createBooking: Handler<'bookings.create'> = async (context, input, caller) => {
  const bookingId = deriveId(caller.id, input.requestId);
  const request: SeatRequest = { ...input, bookingId, travellerId: caller.id };

  const booking = await runInDepartureQueue(input.departureId, async (hint) =>
    hint.seatsLeft < input.travellers ? null : holdSeats(context, request, hint),
  );
  if (booking) return booking;
  await assertNotSoldOut(context, request);
  return runInDepartureQueue(input.departureId, () => holdSeats(context, request));
};
