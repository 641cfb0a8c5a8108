import * as z from 'zod';
import type { Booking } from '../bookings/records';
import type { NepalDate } from '../dates/nepalDate';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import {
  createLineField,
  createParagraphField,
  dateField,
  idField,
  positiveRupeesField,
  reasonField,
  rupeesField,
} from '../fields';
import type { Payment, Refund } from '../payments/records';
import { REGION_IDS, type RegionId } from '../places/regions';

export const MAX_PROBLEM_LENGTH = 2000;

interface PeriodTotals {
  bookingCount: number;
  takenPaisa: number;
  refundedPaisa: number;
}

export interface Overview {
  /** Oldest first. The last one ends today. */
  periods: (PeriodTotals & { fromDate: NepalDate; toDate: NepalDate })[];
  topRegions: { region: RegionId; bookingCount: number }[];
}

const bookingDecisionSchema = z.object({ bookingId: idField, reason: reasonField });
const transferReferenceField = createLineField(100);

export const staffActions = defineActions({
  'bookings.reportProblem': {
    access: 'authenticated',
    input: () =>
      z.object({ bookingId: idField, description: createParagraphField(MAX_PROBLEM_LENGTH) }),
    output: declareType<void>(),
  },
  'staff.getOverview': {
    access: 'admin',
    isReadOnly: true,
    input: () => z.object({ period: z.enum(['day', 'week', 'month']) }),
    output: declareType<Overview>(),
  },
  'staff.upholdProblem': {
    access: 'admin',
    input: () => bookingDecisionSchema.extend({ amount: positiveRupeesField }),
    output: declareType<void>(),
  },
  'staff.dismissProblem': {
    access: 'admin',
    input: () => bookingDecisionSchema,
    output: declareType<void>(),
  },
  'staff.cancelBooking': {
    access: 'admin',
    input: () => bookingDecisionSchema,
    output: declareType<Booking>(),
  },
  'staff.lookUpPayment': {
    access: 'admin',
    input: () => z.object({ paymentId: idField }),
    output: declareType<Payment>(),
  },
  'staff.dismissPayment': {
    access: 'admin',
    input: () => z.object({ paymentId: idField }),
    output: declareType<void>(),
  },
  'staff.retryRefund': {
    access: 'admin',
    input: () => z.object({ refundId: idField }),
    output: declareType<Refund>(),
  },
  'staff.recordManualRefund': {
    access: 'admin',
    input: () => z.object({ refundId: idField, transferReference: transferReferenceField }),
    output: declareType<void>(),
  },
  'staff.recordPayout': {
    access: 'admin',
    input: () =>
      z.object({
        operatorId: idField,
        amount: positiveRupeesField,
        transferReference: transferReferenceField,
      }),
    output: declareType<void>(),
  },
  'staff.unpublishListing': {
    access: 'admin',
    input: () => z.object({ listingId: idField, reason: reasonField }),
    output: declareType<void>(),
  },
  'staff.savePermitFee': {
    access: 'admin',
    input: () =>
      z.object({
        permitFeeId: idField,
        name: createLineField(80),
        region: z.enum(REGION_IDS, 'place_required'),
        fees: z.object({ nepali: rupeesField, saarc: rupeesField, other: rupeesField }),
        checkedOn: dateField,
      }),
    output: declareType<void>(),
  },
  'staff.deletePermitFee': {
    access: 'admin',
    input: () => z.object({ permitFeeId: idField }),
    output: declareType<void>(),
  },
});
