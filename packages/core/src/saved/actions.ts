import * as z from 'zod';
import { bookingFormSchema } from '../bookings/actions';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField, rupeesField } from '../fields';

export const savedActions = defineActions({
  'catalogue.setPriceAlert': {
    access: 'user',
    input: () => z.object({ listingId: idField, target: rupeesField }),
    output: declareType<void>(),
  },
  'catalogue.removePriceAlert': {
    access: 'authenticated',
    input: () => z.object({ listingId: idField }),
    output: declareType<void>(),
  },
  'bookings.joinWaitlist': {
    access: 'user',
    input: () => bookingFormSchema.pick({ departureId: true, travellers: true }),
    output: declareType<void>(),
  },
  'bookings.leaveWaitlist': {
    access: 'authenticated',
    input: () => z.object({ departureId: idField }),
    output: declareType<void>(),
  },
});
