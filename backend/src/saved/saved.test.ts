import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { firePriceAlerts } from './priceAlerts';

describe('price alerts', () => {
  async function setUp() {
    const backend = createTestBackend();
    const listing = await backend.createListing();
    const userId = await backend.createAccount();
    return {
      backend,
      listing,
      setAlert: (target, listingId = listing.id) =>
        backend.callAction(userId, 'catalogue.setPriceAlert', { listingId, target }),
      async changePrice(pricePaisa) {
        await backend.context.collections.listings.doc(listing.id).update({ pricePaisa });
        await Promise.all([
          firePriceAlerts(backend.context, listing.id),
          firePriceAlerts(backend.context, listing.id),
        ]);
      },
    };
  }

  test.each([
    [4_500_001, 0],
    [4_500_000, 1],
  ])('a target of 45,000 at the price %i sends %i notices', async (pricePaisa, noticeCount) => {
    const { backend, setAlert, changePrice } = await setUp();
    await setAlert('45,000');
    await changePrice(pricePaisa);
    expect(await backend.listRecords('notices')).toHaveLength(noticeCount);
  });

  test('more watchers than one batch are each told once', async () => {
    const { backend, listing, changePrice } = await setUp();
    const batch = backend.context.db.batch();
    for (let index = 0; index < 450; index += 1) {
      const id = `alert-${index}`;
      batch.set(backend.context.collections.priceAlerts.doc(id), {
        id,
        userId: id,
        listingId: listing.id,
        targetPaisa: 4_500_000,
        active: true,
      });
    }
    await batch.commit();
    await changePrice(4_400_000);
    const userIds = (await backend.listRecords('notices')).map(({ userId }) => userId);
    expect([userIds.length, new Set(userIds).size]).toEqual([450, 450]);
  });

  test('a second alert on a listing replaces the first', async () => {
    const { backend, setAlert } = await setUp();
    await setAlert('45k');
    await setAlert('40k');
    expect(await backend.listRecords('priceAlerts')).toMatchObject([{ targetPaisa: 4_000_000 }]);
  });

  test('of 25 alerts set at once, 20 are kept', async () => {
    const { backend, listing, setAlert } = await setUp();
    const listings = await Promise.all(
      Array.from({ length: 25 }, () => backend.createListing({ operatorId: listing.operatorId })),
    );
    await Promise.allSettled(listings.map(({ id }) => setAlert('45k', id)));
    expect(await backend.listRecords('priceAlerts')).toHaveLength(20);
  });
});

describe('a waitlist', () => {
  async function setUp() {
    const backend = createTestBackend();
    const departure = await backend.createDeparture({ capacity: 2 });
    await backend.createBooking({ departure });
    await backend.callAction(await backend.createAccount(), 'bookings.joinWaitlist', {
      departureId: departure.id,
      travellers: 2,
    });
    return {
      setCapacity: (capacity) =>
        backend.callAction(departure.operatorId, 'catalogue.updateDeparture', {
          departureId: departure.id,
          capacity,
        }),
      listNotices: () => backend.listRecords('notices', { key: 'account.seats_free' }),
    };
  }

  test('says nothing while too few seats are free', async () => {
    const { setCapacity, listNotices } = await setUp();
    await setCapacity(3);
    expect(await listNotices()).toEqual([]);
  });

  test('tells a traveller once when enough seats are free', async () => {
    const { setCapacity, listNotices } = await setUp();
    await setCapacity(4);
    await setCapacity(6);
    expect(await listNotices()).toHaveLength(1);
  });
});
