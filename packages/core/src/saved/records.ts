import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export const MAX_WISHLIST_SIZE = 200;
export const MAX_ACTIVE_ALERTS = 20;

export interface WishlistItem {
  userId: string;
  listingId: string;
  addedAt: EpochMs;
}

export interface PriceAlert {
  id: string;
  userId: string;
  listingId: string;
  title: string;
  photoId: string | null;
  targetPaisa: number;
  active: boolean;
  createdAt: EpochMs;
}

export interface WaitlistEntry {
  id: string;
  userId: string;
  departureId: string;
  travellers: number;
  purgeAt: Date;
}

/** The id of a user's one wishlist item or alert for a listing, or waitlist entry for a departure. */
export function getSavedItemId(userId: string, subjectId: string): string {
  return `${userId}_${subjectId}`;
}

export const savedCollections = {
  wishlistItems: declareType<WishlistItem>(),
  priceAlerts: declareType<PriceAlert>(),
  waitlistEntries: declareType<WaitlistEntry>(),
};
