import { z } from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField, phoneField, reasonField } from '../fields';
import { MAX_TRAVELLERS } from './quoteBooking';
import type { Booking } from './records';

export const bookingFormSchema = z.object({
  departureId: z.string('departure_required').min(1, 'departure_required').pipe(idField),
  travellers: z.int('travellers_out_of_range').min(1).max(MAX_TRAVELLERS),
  contactPhone: phoneField,
});

export const bookingActions = defineActions({
  'bookings.create': {
    access: 'authenticated',
    input: bookingFormSchema.extend({
      listingId: idField,
      /** A retry with the same id returns the same booking. */
      requestId: idField,
      /** The amounts on the traveller's screen. Different amounts are refused, never charged. */
      expectedTotalPaisa: z.int(),
      expectedDepositPaisa: z.int(),
    }),
    output: declareType<Booking>(),
  },
  'bookings.confirm': {
    access: 'operator',
    input: z.object({ bookingId: idField }),
    output: declareType<Booking>(),
  },
  'bookings.decline': {
    access: 'operator',
    input: z.object({ bookingId: idField, reason: reasonField }),
    output: declareType<Booking>(),
  },
});
