import { COLLECTION_NAMES, DAY_MS } from '@goreto/core';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { readPdfText } from '../../../test/support/readPdfText';
import { awardPoints } from '../rewards/awardPoints';
import { firePriceAlerts } from '../saved/priceAlerts';
import { ERASURE_RULES } from './erasureRules';

/** The text of every document, PDF and Auth record. */
async function dumpEverything({ context }) {
  const values = (await context.auth.listUsers()).users;
  for (const collection of await context.db.listCollections()) {
    for (const document of (await collection.get()).docs) {
      const { bytes, ...fields } = document.data();
      values.push(fields, fields.contentType === 'application/pdf' && (await readPdfText(bytes)));
    }
  }
  return JSON.stringify(values);
}

/** Leaves the traveller Zyxwana and the operator Test Treks in as many places as the product can. */
async function setUpHistory() {
  const backend = createTestBackend();
  const listing = await backend.createListing({
    title: 'Qorvina’s Trek',
    placeName: 'Qorvina’s house',
    terms: ['qorvina'],
  });
  const booking = await backend.createBooking({
    travellerId: await backend.createAccount({ name: 'Zyxwana Rai' }),
    departure: await backend.createDeparture({ listing }),
    status: 'fully_paid',
  });
  const { id: bookingId, travellerId, operatorId } = booking;
  const text = 'Zyxwana here, on 9841234567';
  await backend.callAction(travellerId, 'bookings.setGuests', {
    bookingId,
    guests: [{ name: 'Zyxwana Rai', nationality: 'Nepali' }],
  });
  await backend.callAction(travellerId, 'bookings.issueInvoice', {
    invoiceId: booking.invoices[0].id,
  });
  const { threadId } = await backend.callAction(travellerId, 'account.openThread', { bookingId });
  await backend.context.collections.messages.add({
    threadId,
    senderId: operatorId,
    body: 'Namaste Zyxwana',
    sentAt: FieldValue.serverTimestamp(),
  });
  await backend.callAction(travellerId, 'account.reportThread', { threadId, reason: text });
  await backend.runSweepsAt(booking.deadlineAt);
  await backend.callAction(travellerId, 'catalogue.saveReview', { bookingId, rating: 4, text });
  await backend.callAction(operatorId, 'catalogue.replyToReview', {
    reviewId: bookingId,
    reply: 'Thanks Zyxwana, from Test Treks',
  });
  await backend.callAction(travellerId, 'bookings.reportProblem', { bookingId, description: text });
  await backend.submitVerification(operatorId, { businessName: 'Test Treks' });
  return { backend, booking };
}

async function requestAndWait(backend, userId, dayCount = 28) {
  await backend.callAction(userId, 'account.requestDeletion', {});
  backend.advanceTime(dayCount * DAY_MS);
  await backend.runSweeps();
}

test('every collection is erased or declared free of personal data', () => {
  expect(Object.keys(ERASURE_RULES).sort()).toEqual([...COLLECTION_NAMES].sort());
});

test.each([
  ['travellerId', 'Zyxwana|9841234567'],
  ['operatorId', 'Test Operator|Test Treks'],
])('erasing the %s leaves no trace of their name or phone', async (party, names) => {
  const { backend, booking } = await setUpHistory();
  const { phone } = await backend.getRecord('users', booking[party]);
  const traces = new RegExp(`${names}|${phone.slice(4)}`);
  expect(await dumpEverything(backend)).toMatch(traces);
  await requestAndWait(backend, booking[party]);
  expect(await dumpEverything(backend)).not.toMatch(traces);
  expect(await backend.listRecords('files', { ownerId: booking[party] })).toEqual([]);
});

test("erasing an operator leaves no trace of a name in a listing's title", async () => {
  const { backend, booking } = await setUpHistory();
  const { listingId, travellerId } = booking;
  await awardPoints(backend.context, await backend.getRecord('bookings', booking.id));
  await backend.callAction(travellerId, 'catalogue.setPriceAlert', { listingId, target: '45000' });
  await backend.context.collections.listings.doc(listingId).update({ pricePaisa: 4_400_000 });
  await firePriceAlerts(backend.context, listingId);
  await requestAndWait(backend, booking.operatorId);
  expect(await dumpEverything(backend)).not.toMatch(/qorvina/i);
});

test('amounts, invoice numbers and stars stay', async () => {
  const { backend, booking } = await setUpHistory();
  await requestAndWait(backend, booking.travellerId);
  expect(await backend.getRecord('bookings', booking.id)).toMatchObject({
    paidPaisa: 10_000_000,
    invoices: booking.invoices,
  });
  expect(await backend.getRecord('reviews', booking.id)).toMatchObject({ rating: 4, text: '' });
});

test('a withdrawn request erases nothing', async () => {
  const backend = createTestBackend();
  const userId = await backend.createAccount();
  await requestAndWait(backend, userId, 27);
  await backend.callAction(userId, 'account.withdrawDeletion', {});
  backend.advanceTime(2 * DAY_MS);
  await backend.runSweeps();
  expect(await backend.getRecord('users', userId)).toMatchObject({ deletionRequestedAt: null });
});

async function setUpLiveBooking(dayCount) {
  const backend = createTestBackend();
  const booking = await backend.createBooking({
    departure: await backend.createDeparture({ daysAhead: 60 }),
    status: 'fully_paid',
  });
  await requestAndWait(backend, booking.travellerId, dayCount);
  return { backend, booking };
}

test('an admin cannot finish early while a booking is live', async () => {
  const { backend, booking } = await setUpLiveBooking(0);
  const adminId = await backend.createAccount({ role: 'admin' });
  await expect(
    backend.callAction(adminId, 'staff.completeDeletion', { userId: booking.travellerId }),
  ).rejects.toThrow('deletion_blocked');
});

test('a user with a live booking is warned on day 21', async () => {
  const { backend } = await setUpLiveBooking(21);
  expect(await backend.listRecords('notices', { key: 'account.deletion_warning' })).toHaveLength(1);
});

test('on day 28 a live booking ends on the normal terms', async () => {
  const { backend, booking } = await setUpLiveBooking(28);
  expect(await backend.getRecord('bookings', booking.id)).toMatchObject({
    status: 'cancelled',
    refundedPaisa: 8_000_000,
    travellerName: '',
  });
});

test('an admin cannot finish early while a reported problem is open', async () => {
  const { backend, booking } = await setUpHistory();
  await requestAndWait(backend, booking.travellerId, 0);
  const adminId = await backend.createAccount({ role: 'admin' });
  await expect(
    backend.callAction(adminId, 'staff.completeDeletion', { userId: booking.travellerId }),
  ).rejects.toThrow('deletion_blocked');
});

test('an erasure resumes after the Auth account has been deleted', async () => {
  const backend = createTestBackend();
  const userId = await backend.createAccount();
  await backend.context.auth.deleteUser(userId);
  await requestAndWait(backend, userId);
  expect((await backend.getRecord('deletionRequests', userId)).state).toBe('done');
});

test("an erased traveller's started trip that used a voucher can still be refunded", async () => {
  const backend = createTestBackend();
  const booking = await backend.createBooking({ status: 'fully_paid' });
  const { id: bookingId, travellerId: userId } = booking;
  const { bookings, vouchers } = backend.context.collections;
  await vouchers.doc('voucher').set({ id: 'voucher', userId, bookingId });
  await bookings.doc(bookingId).update({ voucherId: 'voucher' });
  await backend.callAction(userId, 'account.requestDeletion', {});
  await backend.runSweepsAt(booking.startAt);
  expect(
    await backend.callAction(booking.operatorId, 'bookings.cancelAsOperator', {
      bookingId,
      reason: 'Landslide',
    }),
  ).toMatchObject({ status: 'cancelled', refundedPaisa: 10_000_000 });
});
