import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export const MAX_MESSAGE_LENGTH = 2000;

export interface Thread {
  id: string;
  travellerId: string;
  operatorId: string;
  listingId: string;
  bookingId: string | null;
  title: string;
  photoId: string | null;
  travellerName: string;
  operatorName: string;
  lastMessagePreview: string;
  /** Null until the first message, which keeps an empty thread out of both inboxes. */
  lastMessageAt: EpochMs | null;
  /** By the recipient's user id. */
  unreadCounts: Record<string, number>;
  /** While it is not empty, neither side can send. */
  blockedBy: string[];
}

export interface Message {
  id: string;
  threadId: string;
  senderId: string;
  /** Chosen by the sender's phone, so that a resend can be recognised. */
  clientId: string;
  body: string;
  sentAt: EpochMs;
  readAt: EpochMs | null;
}

/** The phone writes it, so `sentAt` is a server timestamp that the rules can verify. */
export type StoredMessage = Omit<Message, 'id' | 'sentAt'> & {
  sentAt: { toMillis(): EpochMs };
  isPushed?: true;
};

export function getOtherPartyId({ travellerId, operatorId }: Thread, userId: string): string {
  return userId === travellerId ? operatorId : travellerId;
}

export function getPartyName(thread: Thread, userId: string): string {
  return userId === thread.travellerId ? thread.travellerName : thread.operatorName;
}

export const chatCollections = {
  threads: declareType<Thread>(),
  messages: declareType<StoredMessage>(),
};
