import { accountCollections } from './accounts/records';
import { bookingCollections } from './bookings/records';
import { chatCollections } from './chat/records';
import type { DeclaredType } from './declareType';
import { fileCollections } from './files/records';
import { invoiceCollections } from './invoices/records';
import { ledgerCollections } from './ledger/records';
import { listingCollections } from './listings/records';
import { noticeCollections } from './notices/records';
import { operatorCollections } from './operators/records';
import { paymentCollections } from './payments/records';
import { planningCollections } from './planning/records';
import { reviewCollections } from './reviews/records';
import { rewardCollections } from './rewards/records';
import { savedCollections } from './saved/records';
import { staffCollections } from './staff/records';
import { weatherCollections } from './weather/records';

const collections = {
  ...accountCollections,
  ...bookingCollections,
  ...chatCollections,
  ...fileCollections,
  ...invoiceCollections,
  ...ledgerCollections,
  ...listingCollections,
  ...noticeCollections,
  ...operatorCollections,
  ...paymentCollections,
  ...planningCollections,
  ...reviewCollections,
  ...rewardCollections,
  ...savedCollections,
  ...staffCollections,
  ...weatherCollections,
};

export type CollectionName = keyof typeof collections;
export type RecordOf<Name extends CollectionName> = DeclaredType<(typeof collections)[Name]>;

/** Every Firestore collection. All of them are top-level. */
export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];
