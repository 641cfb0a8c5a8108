import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../accounts/actions';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField, phoneField, reasonField } from '../fields';
import { collapseWhitespace } from '../text/normalizeText';
import { MAX_TRAVELLERS } from './quoteBooking';
import type { Booking } from './records';

export const bookingFormSchema = z.object({
  departureId: z.string('departure_required').min(1, 'departure_required').pipe(idField),
  travellers: z.int('travellers_out_of_range').min(1).max(MAX_TRAVELLERS),
  contactPhone: phoneField,
});

const guestTextField = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_NAME_LENGTH, 'text_too_long');

/** A guest who is not known yet is left wholly blank. */
const guestSchema = z
  .object({ name: guestTextField, nationality: guestTextField })
  .refine((guest) => guest.name || !guest.nationality, { path: ['name'], error: 'required' })
  .refine((guest) => guest.nationality || !guest.name, {
    path: ['nationality'],
    error: 'required',
  });

export const bookingActions = defineActions({
  'bookings.create': {
    access: 'authenticated',
    input: () =>
      bookingFormSchema.extend({
        listingId: idField,
        /** A retry with the same id returns the same booking. */
        requestId: idField,
        voucherId: idField.nullish(),
        /** The amounts on the traveller's screen. Different amounts are refused, never charged. */
        expectedTotalPaisa: z.int(),
        expectedDepositPaisa: z.int(),
      }),
    output: declareType<Booking>(),
  },
  'bookings.cancel': {
    access: 'authenticated',
    input: () =>
      z.object({
        bookingId: idField,
        expectedRefundPaisa: z.int(),
        expectedKeptPaisa: z.int(),
      }),
    output: declareType<Booking>(),
  },
  'bookings.setGuests': {
    access: 'authenticated',
    input: () => z.object({ bookingId: idField, guests: z.array(guestSchema).max(MAX_TRAVELLERS) }),
    output: declareType<void>(),
  },
  'bookings.issueInvoice': {
    access: 'user',
    input: () => z.object({ invoiceId: idField }),
    output: declareType<{ url: string }>(),
  },
  'bookings.cancelAsOperator': {
    access: 'operator',
    input: () => z.object({ bookingId: idField, reason: reasonField }),
    output: declareType<Booking>(),
  },
  'bookings.confirm': {
    access: 'operator',
    input: () => z.object({ bookingId: idField }),
    output: declareType<Booking>(),
  },
  'bookings.decline': {
    access: 'operator',
    input: () => z.object({ bookingId: idField, reason: reasonField }),
    output: declareType<Booking>(),
  },
});
