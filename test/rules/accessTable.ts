import { buildUser } from '@goreto/backend/accounts/buildUser';

const SIGNED_IN = ['traveller', 'otherTraveller', 'operator', 'otherOperator', 'admin'];
const OWNED = {
  userId: 'traveller',
  ownerId: 'traveller',
  travellerId: 'traveller',
  operatorId: 'operator',
};

const createRow = (collection, access = {}) => ({
  collection,
  id: 'traveller',
  data: OWNED,
  ...access,
});

/** One row per kind of document: the callers that may do each operation. All others are denied. */
export const ACCESS_TABLE = [
  createRow('users', {
    data: buildUser({ id: 'traveller', name: 'Asha', referralCode: 'ASHA2222', createdAt: 0 }),
    read: ['traveller', 'admin'],
    update: ['traveller'],
  }),
  createRow('referralCodes'),
  createRow('signInCodes'),
  createRow('quotas'),
  createRow('files'),
  createRow('operators', { id: 'operator', read: ['operator', 'admin'] }),
  createRow('listings', {
    id: 'published',
    data: { ...OWNED, status: 'published' },
    read: SIGNED_IN,
  }),
  createRow('listings', {
    id: 'draft',
    data: { ...OWNED, status: 'draft' },
    read: ['operator', 'admin'],
  }),
  createRow('regions', { read: SIGNED_IN }),
  createRow('departures', { read: SIGNED_IN }),
  createRow('bookings', { read: ['traveller', 'operator', 'admin'] }),
  createRow('travellerHolds'),
  createRow('invoices', { read: ['traveller', 'operator', 'admin'] }),
  createRow('invoiceCounters'),
  createRow('ledgerEntries', { read: ['operator', 'admin'] }),
  createRow('payouts', { read: ['operator', 'admin'] }),
  createRow('problems', { read: ['traveller', 'operator', 'admin'] }),
  createRow('notices', {
    data: { ...OWNED, isRead: true },
    read: ['traveller'],
    update: ['traveller'],
  }),
  createRow('operatorProfiles', { read: SIGNED_IN }),
  createRow('auditEntries', { read: ['admin'] }),
  createRow('pointsEntries', { read: ['traveller'] }),
  createRow('vouchers', { read: ['traveller'] }),
  createRow('rewards', { read: SIGNED_IN }),
  createRow('referralClaims'),
  createRow('payments', { read: ['traveller', 'admin'] }),
  createRow('refunds', { read: ['traveller', 'admin'] }),
];
