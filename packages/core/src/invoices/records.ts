import type { EpochMs } from '../dates/durations';
import type { NepalDate } from '../dates/nepalDate';
import { declareType } from '../declareType';
import type { PaymentKind } from '../payments/records';

/** A frozen record of one payment. Only erasing the traveller changes it. */
export interface Invoice {
  id: string;
  bookingId: string;
  travellerId: string;
  operatorId: string;
  /** The operator's prefix and a sequence number with no gaps. */
  number: string;
  /** The id of the PDF file, which is rendered on the first download. */
  pdfKey: string;
  issuedAt: EpochMs;
  kind: PaymentKind;
  reference: string;
  seller: { name: string; registrationNo: string; pan: string; phone: string };
  buyer: { name: string; phone: string };
  title: string;
  startDate: NepalDate;
  travellers: number;
  pricePaisa: number;
  discountPaisa: number;
  totalPaisa: number;
  paymentPaisa: number;
  paidPaisa: number;
  balanceDueDate: NepalDate;
}

export const invoiceCollections = {
  invoices: declareType<Invoice>(),
  /** Keyed by operator id. */
  invoiceCounters: declareType<{ lastSequence: number }>(),
};
