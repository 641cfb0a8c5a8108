import { buildUser } from '@goreto/backend/accounts/buildUser';
import { serverTimestamp } from 'firebase/firestore';

const SIGNED_IN = ['traveller', 'otherTraveller', 'operator', 'otherOperator', 'admin'];
const OWNED = {
  userId: 'traveller',
  ownerId: 'traveller',
  travellerId: 'traveller',
  operatorId: 'operator',
};

const OWNER_WRITES = {
  requires: { 'users/traveller': {} },
  read: ['traveller'],
  create: ['traveller'],
  update: ['traveller'],
  delete: ['traveller'],
};

export const THREAD = { ...OWNED, blockedBy: [], unreadCounts: {} };
export const MESSAGE = {
  threadId: 'thread',
  senderId: 'traveller',
  clientId: 'client-id',
  body: 'Namaste',
  sentAt: serverTimestamp(),
  readAt: null,
};
export const TRIP_PLAN = {
  id: 'traveller_plan',
  userId: 'traveller',
  title: 'Pokhara',
  startDate: '2027-04-01',
  days: [{ dayNo: 1, summary: 'Arrive', listingIds: [] }],
  items: [],
  estBudgetPaisa: 0,
  budgetPaisa: 0,
  createdAt: 0,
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
  createRow('wishlistItems', {
    id: 'traveller_trek',
    data: { userId: 'traveller', listingId: 'trek', addedAt: 0 },
    ...OWNER_WRITES,
  }),
  createRow('tripPlans', { id: TRIP_PLAN.id, data: TRIP_PLAN, ...OWNER_WRITES }),
  createRow('priceAlerts', { read: ['traveller'] }),
  createRow('waitlistEntries', { read: ['traveller'] }),
  createRow('permitFees', { read: SIGNED_IN }),
  createRow('weatherCaches'),
  createRow('weatherLeases'),
  createRow('threads', { data: THREAD, read: ['traveller', 'operator'] }),
  createRow('messages', {
    data: MESSAGE,
    requires: { 'threads/thread': THREAD },
    read: ['traveller', 'operator'],
    create: ['traveller'],
  }),
  createRow('reviews', { id: 'visible', data: { ...OWNED, hidden: false }, read: SIGNED_IN }),
  createRow('reviews', {
    id: 'hidden',
    data: { ...OWNED, hidden: true },
    read: ['traveller', 'admin'],
  }),
  createRow('reports', { read: ['admin'] }),
  createRow('deletionRequests', { read: ['admin'] }),
  createRow('payments', { read: ['traveller', 'admin'] }),
  createRow('refunds', { read: ['traveller', 'admin'] }),
];
