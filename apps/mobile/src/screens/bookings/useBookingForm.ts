import {
  ActionError,
  bookingFormSchema,
  formatPhone,
  hasErrorCode,
  quoteBooking,
  type Departure,
  type Listing,
  type Quote,
  type Voucher,
} from '@goreto/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useActionForm, type ActionForm } from '../../components/forms';
import { callAction } from '../../data/client';
import { useNow } from '../../data/useNow';
import { useUser } from '../../stores/session';
import { useDeparture } from '../departures/useDeparture';
import { useVouchers } from '../rewards/useVouchers';
import { saveBookingCopy } from './useBooking';

export interface BookingFormOptions {
  listing: Listing;
  initialDepartureId: string;
  onBooked(bookingId: string): void;
}

interface BookingFormState {
  form: ActionForm<z.input<typeof bookingFormSchema>>;
  departure: Departure | null;
  travellers: number;
  /** Null until the form has a departure and a valid number of travellers. */
  quote: Quote | null;
  /** The traveller's earlier unpaid booking on this departure, once the server has named it. */
  heldBookingId: string | null;
  /** The traveller's oldest unused voucher. */
  voucher: Voucher | undefined;
  isVoucherApplied: boolean;
  setIsVoucherApplied(isApplied: boolean): void;
}

export function useBookingForm({
  listing,
  initialDepartureId,
  onBooked,
}: BookingFormOptions): BookingFormState {
  const user = useUser();
  const now = new Date(useNow());
  const [heldBookingId, setHeldBookingId] = useState<string | null>(null);
  const voucher = useVouchers().at(-1);
  const [isVoucherApplied, setIsVoucherApplied] = useState(true);
  const { id: voucherId, discountPaisa } = (isVoucherApplied && voucher) || {};
  // A repeated submission of the same values reuses its id, so it cannot book twice.
  const [requestIds] = useState(() => new Map<string, string>());

  const form = useActionForm({
    schema: bookingFormSchema,
    defaultValues: {
      departureId: initialDepartureId,
      travellers: 1,
      contactPhone: user.phone ? formatPhone(user.phone) : '',
    },
    onSubmit: createBooking,
  });
  const [departureId, travellers] = useWatch({
    control: form.control,
    name: ['departureId', 'travellers'],
  });
  const departure = useDeparture(departureId).data ?? null;
  const quote =
    departure && bookingFormSchema.shape.travellers.safeParse(travellers).success
      ? quoteBooking({
          pricePaisa: listing.pricePaisa,
          travellers,
          discountPaisa,
          startDate: departure.startDate,
          now,
        })
      : null;

  async function createBooking(values: z.input<typeof bookingFormSchema>): Promise<void> {
    if (!quote) throw new ActionError('departure_required', { field: 'departureId' });
    const request = {
      ...values,
      listingId: listing.id,
      voucherId,
      expectedTotalPaisa: quote.totalPaisa,
      expectedDepositPaisa: quote.depositPaisa,
    };
    const requestKey = JSON.stringify(request);
    const requestId = requestIds.get(requestKey) ?? randomUUID();
    requestIds.set(requestKey, requestId);
    try {
      const booking = await callAction('bookings.create', { ...request, requestId });
      saveBookingCopy(booking);
      onBooked(booking.id);
    } catch (error) {
      setHeldBookingId(hasErrorCode(error, 'hold_exists') ? String(error.values.bookingId) : null);
      throw error;
    }
  }

  return {
    form,
    departure,
    travellers,
    quote,
    heldBookingId,
    voucher,
    isVoucherApplied,
    setIsVoucherApplied,
  };
}
