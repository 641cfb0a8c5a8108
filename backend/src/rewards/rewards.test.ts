import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { eraseUser } from '../deletion/eraseUser';
import { awardPoints } from './awardPoints';

async function completeBooking(backend, options) {
  const booking = await backend.createBooking({ ...options, status: 'fully_paid' });
  await backend.runSweepsAt(booking.deadlineAt);
  await Promise.all([1, 2, 3].map(() => awardPoints(backend.context, booking)));
}

describe('points', () => {
  async function setUp(referrerFields) {
    const backend = createTestBackend();
    const referrerId = await backend.createAccount({ id: 'asha', ...referrerFields });
    async function signUpFriend() {
      const { uid } = await backend.context.auth.createUser({ phoneNumber: '+9779841234567' });
      return (
        await backend.callAction(uid, 'account.createUser', {
          name: 'Friend',
          referralCode: 'ASHA2222',
        })
      ).id;
    }
    const getBalance = async (userId) => (await backend.getRecord('users', userId)).pointsBalance;
    return { backend, referrerId, signUpFriend, travellerId: await signUpFriend(), getBalance };
  }

  test('a completion delivered three times makes one points entry and one referral entry', async () => {
    const { backend, referrerId, travellerId } = await setUp();
    await completeBooking(backend, { travellerId });
    expect(await backend.listRecords('pointsEntries')).toMatchObject([
      { userId: travellerId, delta: 1000 },
      { userId: referrerId, delta: 500 },
    ]);
  });

  test("a friend's second booking earns no referral", async () => {
    const { backend, referrerId, travellerId, getBalance } = await setUp();
    await completeBooking(backend, { travellerId });
    await completeBooking(backend, { travellerId });
    expect(await getBalance(referrerId)).toBe(500);
  });

  test('an operator earns no referral on their own trip', async () => {
    const { backend, referrerId, travellerId, getBalance } = await setUp({
      role: 'operator',
      businessName: 'Asha Treks',
    });
    const departure = await backend.createDeparture({
      listing: await backend.createListing({ operatorId: referrerId }),
    });
    await completeBooking(backend, { travellerId, departure });
    expect(await getBalance(referrerId)).toBe(0);
  });

  test('deleting and rejoining earns no second referral', async () => {
    const { backend, referrerId, travellerId, signUpFriend, getBalance } = await setUp();
    await completeBooking(backend, { travellerId });
    await backend.callAction(travellerId, 'account.requestDeletion', {});
    await eraseUser(backend.context, travellerId);
    await completeBooking(backend, { travellerId: await signUpFriend() });
    expect(await getBalance(referrerId)).toBe(500);
  });
});

describe('vouchers', () => {
  async function setUp(pointsBalance = 100) {
    const backend = createTestBackend();
    const travellerId = await backend.createAccount();
    await backend.context.collections.users.doc(travellerId).update({ pointsBalance });
    await backend.context.collections.rewards
      .doc('reward')
      .set({ id: 'reward', title: 'Reward', costPoints: 100, discountPaisa: 100_000 });
    const redeem = (requestId = 'request') =>
      backend.callAction(travellerId, 'account.redeemReward', { rewardId: 'reward', requestId });
    async function bookWithVoucher(pricePaisa = 5_000_000) {
      const departure = await backend.createDeparture({
        listing: await backend.createListing({ pricePaisa }),
      });
      const input = await backend.buildBookingInput(departure, 3, 100_000);
      return backend.callAction(travellerId, 'bookings.create', {
        ...input,
        voucherId: (await redeem()).id,
      });
    }
    return { backend, redeem, bookWithVoucher };
  }

  test('two redemptions at once cannot overspend', async () => {
    const { redeem } = await setUp();
    const results = await Promise.allSettled([redeem('first'), redeem('second')]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['not_enough_points']);
  });

  test('the 13th redemption in a year is refused', async () => {
    const { redeem } = await setUp(5000);
    for (let index = 0; index < 12; index += 1) await redeem(`request-${index}`);
    await expect(redeem()).rejects.toThrow('too_many_redemptions');
  });

  test.each([
    [33_333, 20_000],
    [123_457, 270_371],
  ])('at the price %i, %i is the total, invoiced and charged', async (pricePaisa, totalPaisa) => {
    const { backend, bookWithVoucher } = await setUp();
    const booking = await backend.advanceBooking(await bookWithVoucher(pricePaisa), 'fully_paid');
    const [balanceInvoice, depositInvoice] = await backend.listRecords('invoices');
    const [deposit, balance] = backend.wallet.entries.values();
    expect([
      booking.totalPaisa,
      balanceInvoice.paymentPaisa + depositInvoice.paymentPaisa,
      deposit.amountPaisa + balance.amountPaisa,
    ]).toEqual(Array(3).fill(totalPaisa));
  });

  test('a voucher in use cannot be used again', async () => {
    const { bookWithVoucher } = await setUp();
    await bookWithVoucher();
    await expect(bookWithVoucher()).rejects.toThrow('voucher_unavailable');
  });

  test('a booking that is expired twice returns its voucher once', async () => {
    const { backend, bookWithVoucher } = await setUp();
    await backend.runSweepsAt((await bookWithVoucher()).holdExpiresAt);
    const secondBooking = await bookWithVoucher();
    await backend.runSweeps();
    expect(await backend.listRecords('vouchers')).toMatchObject([{ bookingId: secondBooking.id }]);
  });
});
