import type { CollectionName, RecordOf } from '@goreto/core';
import type { UpdateData } from 'firebase-admin/firestore';

interface ErasureRule<Data> {
  /** The field that holds the user's id. `documentId` is the document's own id. */
  field: (keyof Data & string) | 'documentId';
  changes: 'delete' | UpdateData<Data>;
}

type Declaration<Data> = ErasureRule<Data>[] | 'noPersonalData' | 'deletedWithThread';

/** Replaces a listing's title, which can name a person, as in "Maya's Homestay". */
export const ERASED_TITLE = 'Removed listing';

function deleteBy<Field extends string>(...fields: Field[]): { field: Field; changes: 'delete' }[] {
  return fields.map((field) => ({ field, changes: 'delete' }));
}

/** What erasing a user does to each collection, in order. Amounts, invoice numbers and stars stay. */
export const ERASURE_RULES: { [Name in CollectionName]: Declaration<RecordOf<Name>> } = {
  users: deleteBy('documentId'),
  operators: deleteBy('documentId'),
  operatorProfiles: [{ field: 'documentId', changes: { businessName: '', verifiedAt: null } }],
  listings: [
    {
      field: 'operatorId',
      changes: {
        status: 'archived',
        title: ERASED_TITLE,
        terms: [],
        operatorName: '',
        description: '',
        // A homestay's location is its owner's home address.
        placeName: '',
        lat: 0,
        lon: 0,
        meetingPoint: '',
        inclusions: [],
        photos: [],
        unpublishReason: null,
      },
    },
  ],
  departures: [{ field: 'operatorId', changes: { cancelReason: null } }],
  bookings: [
    {
      field: 'travellerId',
      // The voucher is deleted, so a later cancellation must not try to return it.
      changes: { travellerName: '', contactPhone: '', guests: [], reason: null, voucherId: null },
    },
    {
      field: 'operatorId',
      changes: {
        'trip.title': ERASED_TITLE,
        'trip.photoId': null,
        'trip.operatorName': '',
        'trip.operatorPhone': '',
        'trip.meetingPoint': '',
        'trip.inclusions': [],
        reason: null,
      },
    },
  ],
  invoices: [
    { field: 'travellerId', changes: { buyer: { name: '', phone: '' } } },
    {
      field: 'operatorId',
      changes: {
        title: ERASED_TITLE,
        seller: { name: '', phone: '', registrationNo: '', pan: '' },
      },
    },
  ],
  files: deleteBy('ownerId', 'namedUserIds'),
  payments: [{ field: 'travellerId', changes: { redirect: null } }],
  refunds: [{ field: 'travellerId', changes: { transferReference: null } }],
  ledgerEntries: [{ field: 'operatorId', changes: { title: ERASED_TITLE } }],
  payouts: [{ field: 'operatorId', changes: { transferReference: '' } }],
  problems: [
    { field: 'travellerId', changes: { description: '', resolution: null } },
    { field: 'operatorId', changes: { title: ERASED_TITLE, resolution: null } },
  ],
  reviews: [
    {
      field: 'travellerId',
      changes: { authorName: '', text: '', reply: null, hiddenReason: null },
    },
    { field: 'operatorId', changes: { title: ERASED_TITLE, reply: null } },
  ],
  messages: 'deletedWithThread',
  threads: deleteBy('travellerId', 'operatorId'),
  reports: deleteBy('userIds'),
  referralCodes: deleteBy('userId'),
  travellerHolds: deleteBy('documentId'),
  notices: deleteBy('userId'),
  pointsEntries: deleteBy('userId'),
  vouchers: deleteBy('userId'),
  wishlistItems: deleteBy('userId'),
  priceAlerts: deleteBy('userId'),
  waitlistEntries: deleteBy('userId'),
  tripPlans: deleteBy('userId'),

  auditEntries: 'noPersonalData',
  deletionRequests: 'noPersonalData',
  invoiceCounters: 'noPersonalData',
  permitFees: 'noPersonalData',
  quotas: 'noPersonalData',
  referralClaims: 'noPersonalData',
  regions: 'noPersonalData',
  rewards: 'noPersonalData',
  signInCodes: 'noPersonalData',
  weatherCaches: 'noPersonalData',
  weatherLeases: 'noPersonalData',
};
