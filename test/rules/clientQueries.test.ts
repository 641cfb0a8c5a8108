import { SORT_ORDERS } from '@goreto/core';
import { describe, expect, test } from 'vitest';
import { createBookingQueries } from '../../packages/client/src/bookings';
import { createChatApi } from '../../packages/client/src/chat';
import { createListingQueries } from '../../packages/client/src/listings';
import { createModerationQueries } from '../../packages/client/src/moderation';
import { createStaffQueries } from '../../packages/client/src/staff';
import { createRulesEnvironment } from './environment';

// Runs every variant of the queries that a tab, sort order or filter changes. A journey visits only
// some of them, and the index check sees only the queries that have run.

const { databases } = await createRulesEnvironment();

const PARTIES = [
  ['traveller', 'travellerId'],
  ['operator', 'operatorId'],
];

async function readFirstResult(watch, ...parameters) {
  let unsubscribe;
  try {
    return await new Promise((onData, onError) => {
      unsubscribe = watch(...parameters, {
        onData,
        // A slow first snapshot is reported as `unreachable`, and the listener goes on.
        onError: (error) => error.code !== 'unreachable' && onError(error),
      });
    });
  } finally {
    unsubscribe?.();
  }
}

describe.each(PARTIES)('the %s may list', (userId, party) => {
  test.each(['waiting', 'upcoming', 'past', 'cancelled'])('their %s bookings', async (tab) => {
    const { watchBookings } = createBookingQueries(databases[userId]);
    const request = { party, userId, tab, today: '2027-03-01', maxCount: 1 };
    expect(await readFirstResult(watchBookings, request)).toEqual([]);
  });

  test('their threads', async () => {
    const { watchThreads } = createChatApi(databases[userId]);
    expect(await readFirstResult(watchThreads, party, userId, 1)).toEqual([]);
  });
});

describe('a traveller may search', () => {
  const { runQuery } = createListingQueries(databases.traveller);
  const search = { terms: ['facets:::'], maxCount: 1 };

  test.each(Object.keys(SORT_ORDERS))('by %s', async (sort) => {
    expect(await runQuery({ ...search, sort })).toEqual([]);
  });

  test.each(['priceLow', 'priceHigh'])('by %s within a budget', async (sort) => {
    expect(await runQuery({ ...search, sort, maxPricePaisa: 100 })).toEqual([]);
  });
});

test.each([
  ['traveller', { listingId: 'trek', hidden: false }],
  ['traveller', { bookingId: 'booking', travellerId: 'traveller' }],
  ['operator', { operatorId: 'operator', hidden: false }],
  ['admin', { hidden: true }],
])('the %s may list reviews with %j', async (userId, filter) => {
  const { watchReviews } = createModerationQueries(databases[userId]);
  expect(await readFirstResult(watchReviews, filter, 1)).toEqual([]);
});

describe('an admin may', () => {
  const staff = createStaffQueries(databases.admin);

  describe.each(['operators', 'reports', 'deletionRequests', 'problems', 'refunds', 'payments'])(
    'in the queue of %s',
    (queueName) => {
      test('read the head', async () => {
        expect(await readFirstResult(staff.watchQueue, queueName, 1)).toEqual([]);
      });

      test('read the tail', async () => {
        expect(await readFirstResult(staff.watchQueueTail, queueName)).toEqual([]);
      });

      test('count the records', async () => {
        expect(await staff.countQueue(queueName)).toBe(0);
      });
    },
  );

  test('list bookings by status', async () => {
    expect(await readFirstResult(staff.watchBookings, { status: 'confirmed' }, 1)).toEqual([]);
  });

  test("list a booking's payments", async () => {
    expect(await readFirstResult(staff.watchPayments, { bookingId: 'booking' }, 1)).toEqual([]);
  });

  test("list a booking's refunds", async () => {
    const { watchRefunds } = createBookingQueries(databases.admin);
    expect(await readFirstResult(watchRefunds, { bookingId: 'booking' }, 1)).toEqual([]);
  });

  test('find bookings', async () => {
    const terms = { reference: 'ABCD2345', invoiceNumber: 'A1B2C3-00001', phone: '+9779841234567' };
    expect(await staff.findBookings(terms, 1)).toEqual([]);
  });

  test.each([null, '+9779841234567'])('find operators with the phone %s', async (phone) => {
    const terms = { words: ['treks'], registrationKey: '2617075', phone };
    expect(await staff.findOperators(terms, 1)).toEqual([]);
  });
});
