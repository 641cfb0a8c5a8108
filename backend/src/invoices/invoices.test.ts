import { MINUTE_MS } from '@goreto/core';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { readPdfText } from '../../../test/support/readPdfText';
import { eraseUser } from '../deletion/eraseUser';
import { hasValidSignature } from '../files/signedUrls';
import { TRIGGERS } from '../triggers';
import { renderInvoice } from './renderInvoice';
import { ensureInvoicePdf } from './storeInvoicePdf';

async function setUp(name = 'Asha Karki') {
  const backend = createTestBackend();
  const booking = await backend.createBooking({
    travellerId: await backend.createAccount({ name }),
    status: 'deposit_paid',
  });
  const invoice = await backend.getRecord('invoices', booking.invoices[0].id);
  return {
    backend,
    invoice,
    issueInvoice: (userId) =>
      backend.callAction(userId, 'bookings.issueInvoice', { invoiceId: invoice.id }),
  };
}

test('ten deposits at once take ten consecutive numbers, and a failed payment takes none', async () => {
  const backend = createTestBackend();
  const departure = await backend.createDeparture({ capacity: 30 });
  await backend.finishPayment(
    await backend.startPayment(await backend.createBooking({ departure })),
    'fail',
  );
  await Promise.all(
    Array.from({ length: 10 }, () => backend.createBooking({ departure, status: 'deposit_paid' })),
  );
  const sequences = (await backend.listRecords('invoices'))
    .map(({ number }) => number.split('-')[1])
    .sort();
  expect(sequences.map(Number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('a repeated download takes no number', async () => {
  const { backend, invoice, issueInvoice } = await setUp();
  await issueInvoice(invoice.travellerId);
  await issueInvoice(invoice.travellerId);
  expect(await backend.listRecords('invoiceCounters')).toEqual([{ lastSequence: 1 }]);
});

test('another user gets no link', async () => {
  const { backend, issueInvoice } = await setUp();
  await expect(issueInvoice(await backend.createAccount())).rejects.toThrow('not_found');
});

test('a link expires after 10 minutes', async () => {
  const { backend, invoice, issueInvoice } = await setUp();
  const query = Object.fromEntries(
    new URL((await issueInvoice(invoice.travellerId)).url).searchParams,
  );
  expect(hasValidSignature(backend.context, invoice.pdfKey, query)).toBe(true);
  backend.advanceTime(10 * MINUTE_MS);
  expect(hasValidSignature(backend.context, invoice.pdfKey, query)).toBe(false);
});

test.each(['श्रीकृष्ण क्षेत्री', 'Zoë Müller'])('the PDF holds the name %s', async (name) => {
  const { invoice } = await setUp(name);
  // Text extraction guesses spaces between positioned glyphs.
  const text = await readPdfText(await renderInvoice(invoice));
  expect(text.replace(/\s/g, '')).toContain(name.replace(' ', ''));
});

test('a script with no font does not stop the invoice', async () => {
  const { invoice } = await setUp('王小明 🏔');
  expect(await readPdfText(await renderInvoice(invoice))).toContain(invoice.number);
});

test('the bookings trigger stores the PDF of a new invoice', async () => {
  const { backend, invoice } = await setUp();
  const booking = await backend.getRecord('bookings', invoice.bookingId);
  await TRIGGERS.bookings.run(backend.context, booking, { ...booking, invoices: [] });
  const { bytes } = await backend.getRecord('files', invoice.pdfKey);
  expect(await readPdfText(bytes)).toContain(invoice.number);
});

test('an erasure during the rendering leaves no name in the PDF', async () => {
  const { backend, invoice } = await setUp('Sabitri Pokharel');
  await backend.callAction(invoice.travellerId, 'account.requestDeletion', {});
  await eraseUser(backend.context, invoice.travellerId);
  await ensureInvoicePdf(backend.context, invoice);
  const text = await readPdfText((await backend.getRecord('files', invoice.pdfKey)).bytes);
  expect(text).toContain('Deleted account');
  expect(text).not.toContain('Sabitri');
});
