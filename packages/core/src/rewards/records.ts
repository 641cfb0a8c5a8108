import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export const PAISA_PER_POINT = 10_000;
export const REFERRAL_POINTS = 500;
export const MAX_REDEMPTIONS_PER_YEAR = 12;

export interface PointsEntry {
  id: string;
  userId: string;
  delta: number;
  reason: 'booking' | 'referral' | 'redeem';
  /** The id of the booking, or of the voucher for `redeem`. */
  refId: string;
  createdAt: EpochMs;
}

export interface Reward {
  id: string;
  title: string;
  costPoints: number;
  discountPaisa: number;
}

/** A redeemed reward. */
export interface Voucher {
  id: string;
  userId: string;
  title: string;
  discountPaisa: number;
  /** The booking that uses it, or null while it is available. */
  bookingId: string | null;
  createdAt: EpochMs;
}

export const rewardCollections = {
  pointsEntries: declareType<PointsEntry>(),
  rewards: declareType<Reward>(),
  vouchers: declareType<Voucher>(),
  /** Keyed by a keyed hash of a sign-in identity that has earned someone a referral. */
  referralClaims: declareType<{ isClaimed: true }>(),
};
