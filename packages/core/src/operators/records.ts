import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export type KycStatus = 'pending' | 'verified' | 'rejected';

export interface BusinessDetails {
  businessName: string;
  registrationNo: string;
  phone: string;
  payoutAccount: string;
  /** Empty when the business has none. */
  pan: string;
  /** The file ids of the identity document and the registration document, in that order. */
  docUrls: string[];
}

/** Private to its owner and admins. Its id is the owner's user id. */
export interface Operator extends BusinessDetails {
  id: string;
  userId: string;
  kycStatus: KycStatus;
  /** Why the latest submission, or the business itself, was rejected. */
  rejectReason: string | null;
  /** Details that wait for review. A verified operator keeps its old details meanwhile. */
  submission: { id: string; details: BusinessDetails } | null;
  submittedAt: EpochMs | null;
  /** The current and submitted registration numbers in a canonical form, to find repeats. */
  registrationKeys: string[];
  /** The business name in lower-case words, for the staff's search. */
  nameWords: string[];
  /** The operator's listings and bookings do not reflect the latest decision yet. */
  isSyncPending: boolean;
}

/** The public part of an operator. */
export interface OperatorProfile {
  id: string;
  businessName: string;
  /** Null unless the operator is verified now. */
  verifiedAt: EpochMs | null;
  ratingSum: number;
  ratingCount: number;
}

export const operatorCollections = {
  operators: declareType<Operator>(),
  operatorProfiles: declareType<OperatorProfile>(),
};
