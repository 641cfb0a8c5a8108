import type { BookingStatus } from '../bookings/records';
import type { EpochMs } from '../dates/durations';
import type { NepalDate } from '../dates/nepalDate';
import { declareType } from '../declareType';

/** What one booking is worth to its operator. It has the booking's id. */
export interface LedgerEntry {
  id: string;
  operatorId: string;
  reference: string;
  title: string;
  startDate: NepalDate;
  status: BookingStatus;
  collectedPaisa: number;
  refundedPaisa: number;
  /** Kept on a cancellation. */
  forfeitedPaisa: number;
  /** The part of `earnedPaisa` that the platform funds. */
  voucherPaisa: number;
  /** Provisional until `releaseAt` has passed. */
  earnedPaisa: number;
  /** From this instant on, the money can no longer be refunded. Null while that is unknown. */
  releaseAt: EpochMs | null;
  createdAt: EpochMs;
}

export interface Payout {
  id: string;
  operatorId: string;
  amountPaisa: number;
  /** The bank's or wallet's reference for the transfer. */
  transferReference: string;
  createdAt: EpochMs;
}

export const STATEMENT_LINES = [
  'collectedPaisa',
  'refundedPaisa',
  'forfeitedPaisa',
  'voucherPaisa',
  'heldPaisa',
  'paidOutPaisa',
  'owedPaisa',
] as const;

export type Statement = Record<(typeof STATEMENT_LINES)[number], number>;

export const ledgerCollections = {
  ledgerEntries: declareType<LedgerEntry>(),
  payouts: declareType<Payout>(),
};
