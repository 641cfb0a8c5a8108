import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';
import { createCompletedBooking } from './scenarios';

test.beforeAll(({ stack }) => stack.resetData('empty'));

async function exportCsv(site) {
  const [download] = await Promise.all([
    site.page.waitForEvent('download'),
    site.press('Export CSV'),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('an operator is found by name, registration number or phone', async ({ site, stack }) => {
  const { registrationNo, phone } = await stack.getRecord('operators', 'khumbu');
  await site.signIn('operators/');
  for (const text of [
    'FOOTSTEPS',
    'khumbu foot',
    registrationNo.replace('/', ' - '),
    phone.slice(4),
  ]) {
    await site.submitSearch('khumbu hotels');
    await site.expectText('No match');
    await site.submitSearch(text);
    await expect(site.findRow('Khumbu Footsteps'), text).toBeVisible();
  }
});

test('a payout is recorded only up to what is owed', async ({ site, stack }) => {
  const { operatorId } = await createCompletedBooking(stack);
  await site.signIn(`operators/?id=${operatorId}&tab=payouts`);
  await site.press('Record a payout');
  await site.submitForm(
    { 'Amount (NPR)': '1,00,001', 'Transfer reference': 'BANK-1' },
    'Record payout',
  );
  await expect(site.findControl('Amount (NPR)', 'textbox')).toHaveAccessibleDescription(
    'The most that can be paid is NPR 100,000.',
  );
  await site.submitForm({ 'Amount (NPR)': '60k' }, 'Record payout');
  await site.expectFact('Owed', 'NPR 40,000');
  await expect(site.findRow('BANK-1')).toContainText('NPR 60,000');
});

test('a large voucher share is flagged', async ({ site, stack }) => {
  const { operatorId } = await createCompletedBooking(stack, { discountPaisa: 4_000_000 });
  await site.signIn(`operators/?id=${operatorId}`);
  await site.expectFact('Rewards funded by Goreto', 'NPR 40,000');
  await site.expectText('Rewards are 40% of this operator’s earnings, which is unusually high.');
});

test('a title that looks like a formula stays text in the CSV', async ({ site, stack }) => {
  const { operatorId, reference } = await createCompletedBooking(stack, {
    title: '=1+1, "सगरमाथा"',
  });
  await site.signIn(`operators/?id=${operatorId}`);
  expect(await exportCsv(site)).toContain(`"${reference}","'=1+1, ""सगरमाथा""",`);
});

test('the CSV holds every ledger entry, beyond one page of the export', async ({ site, stack }) => {
  const { id, operatorId } = await createCompletedBooking(stack, { title: 'Day hike' });
  const entry = await stack.getRecord('ledgerEntries', id);
  const batch = stack.context.db.batch();
  for (let index = 0; index < 500; index++) {
    const reference = stack.context.collections.ledgerEntries.doc();
    batch.set(reference, { ...entry, id: reference.id });
  }
  await batch.commit();
  await site.signIn(`operators/?id=${operatorId}`);
  const csv = await exportCsv(site);
  expect(csv.match(/"Day hike"/g)).toHaveLength(501);
  expect(csv).toContain('"Owed",50100000');
});

test('a listing is unpublished with a reason', async ({ site, stack }) => {
  const { id, operatorId, title } = await stack.createListing();
  await site.signIn(`operators/?id=${operatorId}`);
  await site.press('Unpublish');
  await site.submitForm({ Reason: 'The photos show another lodge.' }, 'Unpublish listing');
  await site.expectText('The listing is unpublished.');
  await expect(site.findRow(title)).toContainText('The photos show another lodge.');
  expect(await stack.getRecord('listings', id)).toMatchObject({ status: 'draft' });
});

test('a verified operator is rejected after a preview of the refunds', async ({ site, stack }) => {
  const { id, operatorId } = await stack.createBooking({ status: 'deposit_paid' });
  await site.signIn(`operators/?id=${operatorId}`);
  await site.press('Reject operator');
  await site.expectText('1 live booking is cancelled and NPR 20,000 is refunded.');
  await site.submitForm({ Reason: 'The licence was withdrawn.' }, 'Reject and stop sales');
  await site.expectText('The operator is rejected');
  expect(await stack.getRecord('bookings', id)).toMatchObject({ status: 'cancelled' });
});
