import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export const MAX_REVIEW_LENGTH = 1000;
export const STAR_COUNTS = [1, 2, 3, 4, 5];

/** It has its booking's id, so a booking has one review. */
export interface Review {
  id: string;
  bookingId: string;
  listingId: string;
  operatorId: string;
  travellerId: string;
  title: string;
  /** The author's first name. */
  authorName: string;
  /** `YYYY-MM` */
  travelMonth: string;
  rating: number;
  text: string;
  reply: string | null;
  hidden: boolean;
  hiddenReason: string | null;
  createdAt: EpochMs;
}

/** An entry in the admins' moderation list. Closing it deletes it. */
export interface Report {
  id: string;
  kind: 'review' | 'thread';
  /** The id of the review or thread. */
  subjectId: string;
  /** Everyone whose words the report holds. */
  userIds: string[];
  title: string;
  reason: string;
  /** A copy of what was reported, because admins cannot read chats. */
  excerpts: { authorName: string; text: string }[];
  createdAt: EpochMs;
}

export const reviewCollections = { reviews: declareType<Review>(), reports: declareType<Report>() };
