import { declareType } from '../declareType';

export type KycStatus = 'pending' | 'verified' | 'rejected';

/** Private to its owner and admins. Its id is the owner's user id. */
export interface Operator {
  id: string;
  userId: string;
  businessName: string;
  registrationNo: string;
  phone: string;
  docUrls: string[];
  kycStatus: KycStatus;
  rejectReason: string | null;
}

export const operatorCollections = { operators: declareType<Operator>() };
