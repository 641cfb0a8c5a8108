import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField } from '../fields';
import type { Payment } from './records';

export const paymentActions = defineActions({
  'bookings.startPayment': {
    access: 'authenticated',
    input: () => z.object({ bookingId: idField }),
    /** `payUrl` is null when the open attempt has already been paid or submitted. */
    output: declareType<{ paymentId: string; payUrl: string | null }>(),
  },
  'bookings.checkPayment': {
    access: 'authenticated',
    input: () => z.object({ paymentId: idField }),
    output: declareType<Payment>(),
  },
});
