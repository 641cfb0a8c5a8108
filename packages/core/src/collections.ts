import { accountCollections } from './accounts/records';
import { bookingCollections } from './bookings/records';
import type { DeclaredType } from './declareType';
import { fileCollections } from './files/records';
import { listingCollections } from './listings/records';
import { operatorCollections } from './operators/records';
import { paymentCollections } from './payments/records';

const collections = {
  ...accountCollections,
  ...bookingCollections,
  ...fileCollections,
  ...listingCollections,
  ...operatorCollections,
  ...paymentCollections,
};

export type CollectionName = keyof typeof collections;
export type RecordOf<Name extends CollectionName> = DeclaredType<(typeof collections)[Name]>;

/** Every Firestore collection. All of them are top-level. */
export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];
