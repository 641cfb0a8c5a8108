import { expect, test } from './fixtures';
import { createProblem, createStuckPayment, createStuckRefund } from './scenarios';

test.beforeAll(({ stack }) => stack.resetData('empty'));

test('a manual refund is recorded, starting from the overview', async ({ site, stack }) => {
  const { booking, refundId } = await createStuckRefund(stack);
  await site.signIn('');
  await site.expectFact('Refunds', 'NPR 20,000');
  await site.press('1 Refunds to send', 'link');
  await site.openRow(booking.reference);
  await site.press('Record a manual refund');
  await site.submitForm({ 'Transfer reference': 'BANK-771' }, 'Record refund');
  await site.expectText('The refund is recorded.');
  expect(await stack.getRecord('refunds', refundId)).toMatchObject({
    state: 'done',
    transferReference: 'BANK-771',
  });
});

test('a refund is retried through the wallet', async ({ site, stack }) => {
  const { refundId } = await createStuckRefund(stack);
  await site.signIn(`attention/?tab=refunds&id=${refundId}`);
  await site.press('Retry through the wallet');
  await site.expectText('The wallet has sent the refund.');
});

test('a stuck payment stays listed until a lookup decides it', async ({ site, stack }) => {
  const { booking } = await createStuckPayment(stack);
  await site.signIn('attention/?tab=payments');
  await site.openRow(booking.reference);
  await site.press('Look up again');
  await site.expectText('The wallet still hasn’t decided this payment.');
  await stack.standIns.wallet.decideDelayedPayments('completed');
  await site.press('Look up again');
  await site.expectText('Nothing is waiting');
  expect(await stack.getRecord('bookings', booking.id)).toMatchObject({ status: 'fully_paid' });
});

test('a problem is upheld with a refund', async ({ site, stack }) => {
  const { id } = await createProblem(stack);
  await site.signIn('attention/');
  await site.openRow('The guide never came.');
  await site.press('Uphold with a refund');
  await site.submitForm({ 'Amount (NPR)': '30k', Reason: 'No guide.' }, 'Uphold and refund');
  await site.expectText('The problem is upheld');
  expect(await stack.getRecord('bookings', id)).toMatchObject({
    problemState: 'upheld',
    refundedPaisa: 3_000_000,
  });
});

test('a problem is dismissed with a reason that survived a stray Escape', async ({
  site,
  stack,
}) => {
  const { id } = await createProblem(stack, 'It rained.');
  await site.signIn(`attention/?id=${id}`);
  await site.press('Dismiss');
  await site.fillField('Reason', 'Weather is nobody’s fault.');
  // Playwright answers the question about discarding with Cancel.
  await site.page.keyboard.press('Escape');
  await site.page.keyboard.press('Escape');
  await site.press('Dismiss problem');
  await site.expectText('The problem is dismissed.');
  expect(await stack.getRecord('problems', id)).toMatchObject({
    resolution: 'Weather is nobody’s fault.',
  });
});
