import { accountCollections } from './accounts/records';
import { bookingCollections } from './bookings/records';
import type { DeclaredType } from './declareType';
import { fileCollections } from './files/records';
import { invoiceCollections } from './invoices/records';
import { ledgerCollections } from './ledger/records';
import { listingCollections } from './listings/records';
import { noticeCollections } from './notices/records';
import { operatorCollections } from './operators/records';
import { paymentCollections } from './payments/records';
import { rewardCollections } from './rewards/records';
import { staffCollections } from './staff/records';

const collections = {
  ...accountCollections,
  ...bookingCollections,
  ...fileCollections,
  ...invoiceCollections,
  ...ledgerCollections,
  ...listingCollections,
  ...noticeCollections,
  ...operatorCollections,
  ...paymentCollections,
  ...rewardCollections,
  ...staffCollections,
};

export type CollectionName = keyof typeof collections;
export type RecordOf<Name extends CollectionName> = DeclaredType<(typeof collections)[Name]>;

/** Every Firestore collection. All of them are top-level. */
export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];
