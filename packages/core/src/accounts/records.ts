import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export type Role = 'traveller' | 'operator' | 'admin';
export type Language = 'en' | 'ne';

export interface NotificationToggles {
  bookings: boolean;
  messages: boolean;
  priceAlerts: boolean;
}

export interface User {
  id: string;
  role: Role;
  name: string;
  /** The contact phone. The sign-in phone lives in Firebase Auth. */
  phone: string | null;
  /** From the sign-in provider, when it verified the address. */
  email: string | null;
  language: Language;
  notifications: NotificationToggles;
  pointsBalance: number;
  referralCode: string;
  referredBy: string | null;
  pushToken: string | null;
  createdAt: EpochMs;
  deletionRequestedAt: EpochMs | null;
}

export function getFirstName({ name }: Pick<User, 'name'>): string {
  return name.split(' ')[0] ?? name;
}

export const DELETION_DELAY_DAYS = 28;

/** It has the user's id. */
export interface DeletionRequest {
  id: string;
  state: 'pending' | 'erasing' | 'done';
  requestedAt: EpochMs;
  eraseAt: EpochMs;
  /** When the sweep looks at it next. Null once it is done. */
  nextCheckAt: EpochMs | null;
}

/** Keyed by the code, which makes codes unique. */
interface ReferralCode {
  userId: string;
}

/** Keyed by a keyed hash of the phone number. */
interface SignInCode {
  codeHash: string;
  expiresAt: EpochMs;
  attemptCount: number;
  purgeAt: Date;
}

/** The uses of one rate-limited operation by one subject, inside a sliding window. */
interface Quota {
  usedAt: EpochMs[];
  purgeAt: Date;
}

export const accountCollections = {
  users: declareType<User>(),
  referralCodes: declareType<ReferralCode>(),
  signInCodes: declareType<SignInCode>(),
  deletionRequests: declareType<DeletionRequest>(),
  quotas: declareType<Quota>(),
};
