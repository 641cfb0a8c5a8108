// `npm test -- record` saves what this release stores, for test/journeys/storedData.spec.ts.
import { awardPoints } from '@goreto/backend/rewards/awardPoints';
import { runSweeps } from '@goreto/backend/runSweeps';
import { getSampleListing } from '../../dev/sample/listings';
import packageJson from '../../package.json' with { type: 'json' };
import { expect, test } from '../support/fixtures';
import { saveSample } from './samples';

const listingId = 'gokyo-lakes-trek';

async function createHistory(stack) {
  const listing = await stack.createListing({ ...getSampleListing(listingId), publishedAt: 0 });
  async function bookTrek(daysAhead, status) {
    const departure = await stack.createDeparture({ listing, daysAhead });
    return stack.createBooking({ travellerId: 'asha', departure, status });
  }
  const past = await bookTrek(2, 'fully_paid');
  await stack.standIns.clock.advance(past.deadlineAt - stack.context.clock.now());
  await awardPoints(stack.context, await stack.getRecord('bookings', past.id));
  const declined = await bookTrek(20, 'deposit_paid');
  const cancelled = await bookTrek(25, 'deposit_paid');
  await bookTrek(30, 'confirmed');

  const calls = [
    ['khumbu', 'bookings.decline', { bookingId: declined.id, reason: 'The lodges are closed.' }],
    [
      'asha',
      'bookings.cancel',
      { bookingId: cancelled.id, expectedRefundPaisa: 0, expectedKeptPaisa: cancelled.paidPaisa },
    ],
    ['asha', 'catalogue.saveReview', { bookingId: past.id, rating: 5, text: 'Very blue lakes.' }],
    ['asha', 'catalogue.setPriceAlert', { listingId, target: '45,000' }],
    [
      'admin',
      'staff.saveReward',
      { rewardId: 'tea', title: 'Tea break', costPoints: '250', discount: '250' },
    ],
    ['asha', 'account.redeemReward', { rewardId: 'tea', requestId: 'first' }],
    [
      'admin',
      'staff.recordPayout',
      { operatorId: 'khumbu', amount: '12,345', transferReference: 'T-1' },
    ],
    ['asha', 'bookings.reportProblem', { bookingId: past.id, description: 'There was no porter.' }],
    ['bikash', 'account.requestDeletion', {}],
  ];
  for (const call of calls) await stack.callAction(...call);
  await runSweeps(stack.context);
  await stack.submitVerification('applicant');
  await stack.context.collections.tripPlans.doc('plan').set({
    id: 'plan',
    userId: 'asha',
    title: 'A day in Namche',
    startDate: declined.startDate,
    days: [{ dayNo: 1, summary: 'Visit the market.', listingIds: [] }],
    items: [],
    estBudgetPaisa: 0,
    budgetPaisa: 0,
    createdAt: 0,
  });
}

test('records the stored data of this release', async ({ app, stack }) => {
  await stack.resetData('empty');
  await createHistory(stack);
  await app.signIn('asha', `listings/${listingId}`);
  await app.press('Add to compare');
  await app.press('Message operator');
  await app.fillField('Message', 'Sent before the upgrade');
  await app.press('Send');
  await app.expectText(/· sent$/);

  await app.blockBackend();
  await app.page.reload();
  await app.fillField('Message', 'Queued before the upgrade');
  await app.press('Send');
  await app.expectText('sending');
  await app.openPath(`listings/${listingId}`);
  await app.press(/wishlist/);
  expect(await stack.listRecords('messages')).toHaveLength(1);
  await saveSample(packageJson.version, stack, app.page);
});
