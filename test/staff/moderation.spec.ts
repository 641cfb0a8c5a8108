import { expect, test } from './fixtures';
import { createDeletionRequest, createReport, createReview } from './scenarios';

test.beforeAll(({ stack }) => stack.resetData('empty'));

test('hiding a reported review closes its report', async ({ site, stack }) => {
  const { subjectId } = await createReport(stack, 'It advertises a rival.');
  await site.signIn('reviews/');
  await site.openRow('It advertises a rival.');
  await site.press('Hide review');
  await site.submitForm({ Reason: 'Advertising.' }, 'Hide');
  await site.expectText('The review is hidden.');
  await expect(site.findRow('It advertises a rival.')).toBeHidden();
  expect(await stack.getRecord('reviews', subjectId)).toMatchObject({
    hiddenReason: 'Advertising.',
  });
});

test('a hidden review is shown again', async ({ site, stack }) => {
  const { id } = await createReview(stack, 'The lodge was cold.');
  await stack.callAction('admin', 'staff.hideReview', { reviewId: id, reason: 'A mistake.' });
  await site.signIn('reviews/');
  await site.press('Hidden reviews');
  await site.openRow('The lodge was cold.');
  await site.press('Show again');
  await site.expectText('The review is visible again.');
  expect(await stack.getRecord('reviews', id)).toMatchObject({ hidden: false });
});

test('a second admin keeps the open report and is told that it is settled', async ({
  site,
  openSite,
  stack,
}) => {
  const { id } = await createReport(stack, 'It is unfair.');
  const secondSite = await openSite();
  await secondSite.signIn(`reviews/?id=${id}`, await stack.createAccount({ role: 'admin' }));
  await expect(secondSite.findControl('Keep review')).toBeVisible();

  await site.signIn(`reviews/?id=${id}`);
  await site.press('Keep review');

  await secondSite.expectText('This has already been settled.');
  await expect(secondSite.page.getByRole('dialog')).toContainText('It is unfair.');
  await expect(secondSite.findControl('Keep review')).toBeHidden();
});

test('markup that users wrote is shown as text', async ({ site, stack }) => {
  const text = '<b>Cold</b> <img src="data:,"> {{title}} $t(common.appName) धन्यवाद';
  const { id } = await createReport(stack, text, text);
  await site.signIn(`reviews/?id=${id}`);
  await expect(site.page.locator('blockquote')).toHaveText([text, text]);
  await expect(site.page.locator('main').locator('b, img')).toHaveCount(0);
});

test('an account is erased before its deadline', async ({ site, stack }) => {
  const userId = await createDeletionRequest(stack, 'Nima Lama');
  await site.signIn('deletions/');
  await expect(site.findRow('Nima Lama')).toContainText('28 days left');
  await site.openRow('Nima Lama');
  await site.press('Erase now');
  await site.press('Erase account');
  await site.expectText('The account is erased.');
  expect(await stack.listRecords('users', { id: userId })).toEqual([]);
});

test("an operator's request shows its unpaid earnings", async ({ site, stack }) => {
  const { operatorId } = await stack.createBooking({ status: 'deposit_paid' });
  await stack.callAction(operatorId, 'account.requestDeletion', {});
  await site.signIn(`deletions/?id=${operatorId}`);
  await site.expectText(/^NPR 20,000 has not been paid out/);
});

test('an account with a live booking is not erased early', async ({ site, stack }) => {
  const travellerId = await createDeletionRequest(stack, 'Tara Bista');
  await stack.createBooking({ travellerId });
  await site.signIn(`deletions/?id=${travellerId}`);
  await site.press('Erase now');
  await site.press('Erase account');
  await site.expectText('This user has a live booking or is owed money');
});
