import type { CollectionName, RecordOf } from '@goreto/core';
import type { UpdateData } from 'firebase-admin/firestore';

interface ErasureRule<Data> {
  /** The field that holds the user's id. `documentId` is the document's own id. */
  field: (keyof Data & string) | 'documentId';
  changes: 'delete' | UpdateData<Data>;
}

type Declaration<Data> = ErasureRule<Data>[] | 'noPersonalData' | 'deletedWithThread';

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
        operatorName: '',
        description: '',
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
      changes: { seller: { name: '', phone: '', registrationNo: '', pan: '' } },
    },
  ],
  files: deleteBy('ownerId', 'namedUserIds'),
  payments: [{ field: 'travellerId', changes: { redirect: null } }],
  refunds: [{ field: 'travellerId', changes: { transferReference: null } }],
  payouts: [{ field: 'operatorId', changes: { transferReference: '' } }],
  problems: [
    { field: 'travellerId', changes: { description: '', resolution: null } },
    { field: 'operatorId', changes: { resolution: null } },
  ],
  reviews: [
    {
      field: 'travellerId',
      changes: { authorName: '', text: '', reply: null, hiddenReason: null },
    },
    { field: 'operatorId', changes: { reply: null } },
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
  ledgerEntries: 'noPersonalData',
  permitFees: 'noPersonalData',
  quotas: 'noPersonalData',
  referralClaims: 'noPersonalData',
  regions: 'noPersonalData',
  rewards: 'noPersonalData',
  signInCodes: 'noPersonalData',
  weatherCaches: 'noPersonalData',
  weatherLeases: 'noPersonalData',
};
