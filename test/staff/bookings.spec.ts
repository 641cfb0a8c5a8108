import { expect, test } from './fixtures';

test.beforeAll(({ stack }) => stack.resetData('empty'));

test('a booking is found by reference, invoice number or phone, as people type them', async ({
  site,
  stack,
}) => {
  const { reference, invoices } = await stack.createBooking({ status: 'deposit_paid' });
  await site.signIn('bookings/');
  for (const text of [
    ` #${reference.slice(0, 4)} ${reference.slice(4)}`.toLowerCase(),
    invoices[0].number,
    invoices[0].number.replace('-0000', ' ').toLowerCase(),
    '984-123 4567',
    '+९७७ ९८४१२३४५६७',
  ]) {
    await site.submitSearch('?');
    await site.expectText('No match');
    await site.submitSearch(text);
    await expect(site.findRow(reference), text).toBeVisible();
  }
});

test('the filter and the open booking survive a reload', async ({ site, stack }) => {
  const { reference } = await stack.createBooking();
  await site.signIn('bookings/');
  await site.press('Awaiting payment');
  await site.openRow(reference);
  await site.page.reload();
  await expect(site.findControl(`Booking ${reference}`, 'dialog')).toBeVisible();
  await site.press('Close');
  await expect(site.findControl('Awaiting payment')).toHaveAttribute('aria-pressed', 'true');
});

test('cancelling a booking adds to its history and refunds', async ({ site, stack }) => {
  const { id } = await stack.createBooking({ status: 'deposit_paid' });
  await site.signIn(`bookings/?id=${id}`);
  await expect(site.findControl('Payments', 'table')).toContainText('Completed');
  await site.press('Cancel booking');
  await site.expectText('the traveller is refunded NPR 20,000');
  await site.submitForm({ Reason: 'The trail is closed.' }, 'Cancel and refund');
  await expect(site.findControl('History', 'region')).toContainText('Cancelled by Goreto');
  await expect(site.findControl('Refunds', 'table')).toContainText('NPR 20,000');
});

test('an invoice opens as a PDF', async ({ site, stack }) => {
  const { id, invoices } = await stack.createBooking({ status: 'deposit_paid' });
  await site.signIn(`bookings/?id=${id}`);
  const [response] = await Promise.all([
    site.page
      .context()
      .waitForEvent('response', (candidate) => candidate.url().includes('/files/')),
    site.press(`Deposit invoice ${invoices[0].number}`),
  ]);
  expect(response.headers()['content-type']).toBe('application/pdf');
});
