import { applyDeadlines } from '@goreto/backend/bookings/applyDeadlines';
import { lookUpPayment } from '@goreto/backend/payments/lookUpPayment';
import { sendRefund } from '@goreto/backend/payments/sendRefunds';
import { DAY_MS } from '@goreto/core';
import type { Scenario } from '../../dev/sample/Scenario';
import type { RpcClient } from '../../dev/server/createRpcClient';
import type { StandInWallet } from '../../dev/standIns/wallet';

type Wallet = RpcClient['wallet'] | StandInWallet;

/** A stack, or an in-process test backend. */
type Backend = Scenario & ({ standIns: { wallet: Wallet } } | { wallet: Wallet });

function getWallet(scenario: Backend) {
  return 'standIns' in scenario ? scenario.standIns.wallet : scenario.wallet;
}

/** A one-day trip that grosses NPR 100,000. By default its earnings have been released. */
export async function createCompletedBooking(
  scenario: Backend,
  { daysAgo = 10, discountPaisa = 0, ...listingFields } = {},
) {
  const past = scenario.rewindClock((daysAgo + 2) * DAY_MS);
  const listing = await past.createListing({ days: 1, ...listingFields });
  const departure = await past.createDeparture({ listing, daysAhead: 2 });
  const userId = await past.createAccount({ name: 'Maya Tamang' });
  const voucher = {
    id: userId,
    userId,
    title: 'Reward',
    discountPaisa,
    bookingId: null,
    createdAt: past.context.clock.now(),
  };
  if (discountPaisa) await past.context.collections.vouchers.doc(voucher.id).set(voucher);
  const booking = await past.callAction(userId, 'bookings.create', {
    ...(await past.buildBookingInput(departure, 2, discountPaisa)),
    voucherId: discountPaisa ? voucher.id : null,
  });
  await past.advanceBooking(booking, 'fully_paid');
  await applyDeadlines(scenario.context);
  return scenario.getRecord('bookings', booking.id);
}

export async function createProblem(scenario: Backend, description = 'The guide never came.') {
  const booking = await createCompletedBooking(scenario, { daysAgo: 2 });
  await scenario.callAction(booking.travellerId, 'bookings.reportProblem', {
    bookingId: booking.id,
    description,
  });
  return booking;
}

export async function createReview(scenario: Backend, text = 'Book with my cousin instead.') {
  const { id, travellerId } = await createCompletedBooking(scenario);
  await scenario.callAction(travellerId, 'catalogue.saveReview', {
    bookingId: id,
    rating: 2,
    text,
  });
  return scenario.getRecord('reviews', id);
}

export async function createReport(scenario: Backend, reason: string, reviewText?: string) {
  const { id, operatorId } = await createReview(scenario, reviewText);
  await scenario.callAction(operatorId, 'catalogue.reportReview', { reviewId: id, reason });
  const [report] = await scenario.listRecords('reports', { subjectId: id });
  return report;
}

/** A refund of NPR 20,000 that the wallet refused. */
export async function createStuckRefund(scenario: Backend) {
  const booking = await scenario.createBooking({ status: 'deposit_paid' });
  const refundId = booking.credits[0]?.paymentId ?? '';
  await scenario.callAction(booking.operatorId, 'bookings.decline', {
    bookingId: booking.id,
    reason: 'The pass is closed.',
  });
  await getWallet(scenario).setBehaviour({ refundMode: 'refuse' });
  await sendRefund(scenario.context, refundId);
  await getWallet(scenario).setBehaviour({ refundMode: 'complete' });
  return { booking, refundId };
}

/** A balance payment that the wallet has left undecided for two days. */
export async function createStuckPayment(scenario: Backend) {
  const past = scenario.rewindClock(2 * DAY_MS);
  const booking = await past.createBooking({ status: 'confirmed' });
  const payment = await past.startPayment(booking);
  await past.finishPayment(payment, 'delay');
  await lookUpPayment(scenario.context, payment);
  return { booking, paymentId: payment.id };
}

/** The registration number is unique unless `details` sets one. */
export async function createApplication(scenario: Backend, details = {}) {
  const userId = await scenario.createAccount({ name: 'Gita Majhi' });
  return scenario.submitVerification(userId, { registrationNo: userId, ...details });
}

export async function createDeletionRequest(scenario: Backend, name: string) {
  const userId = await scenario.createAccount({ name });
  await scenario.callAction(userId, 'account.requestDeletion', {});
  return userId;
}
