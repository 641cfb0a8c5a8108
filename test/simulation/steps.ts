import { awardPoints } from '@goreto/backend/rewards/awardPoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goreto/core';

const reason = 'Simulated';

/** Recent items are the ones that are still in play. */
function pickRecent({ random }, items, count = 4) {
  return random.pick(items.slice(-count));
}

function actOnBooking(action, getCallerId, input = { reason }, count = undefined) {
  return (world) => {
    const booking = pickRecent(world, world.bookings, count);
    return world.backend.callAction(getCallerId(booking), action, {
      bookingId: booking.id,
      ...input,
    });
  };
}

export async function addDeparture({ backend, random, listings, departures }) {
  const listing = await backend.createListing({
    ...random.pick(listings),
    id: `listing-${departures.length}`,
  });
  departures.push(
    await backend.createDeparture({
      listing,
      daysAhead: random.pick([1, 2, 3, 7, 8, 10]),
      capacity: random.integer(2, 8),
    }),
  );
}

export async function createBooking(world) {
  const { backend, random, bookings } = world;
  const userId = random.pick(world.travellerIds);
  const [voucher] = await backend.listRecords('vouchers', { userId, bookingId: null });
  const input = await backend.buildBookingInput(
    pickRecent(world, world.departures, 2),
    random.integer(1, 3),
    voucher?.discountPaisa,
  );
  const request = { ...input, requestId: `request-${world.stepNumber}`, voucherId: voucher?.id };
  const booking = await backend.callAction(userId, 'bookings.create', request);
  await backend.callAction(userId, 'bookings.create', request);
  bookings.push(booking);
  await backend.advanceBooking(
    booking,
    random.pick(['pending_payment', 'pending_payment', 'deposit_paid', 'confirmed', 'fully_paid']),
  );
}

async function startPayment(world) {
  world.payments.push(await world.backend.startPayment(pickRecent(world, world.bookings)));
}

/** The payer acts in the wallet. The return to the app is lost, single or repeated. */
async function submitPayment(world) {
  const { backend, random } = world;
  const payment = pickRecent(world, world.payments);
  if (!payment) return;
  backend.wallet.submitPayment(
    payment.providerRef,
    random.pick(['complete', 'complete', 'complete', 'fail', 'delay']),
  );
  const returnToApp = () =>
    backend.callAction(payment.travellerId, 'bookings.checkPayment', { paymentId: payment.id });
  await Promise.all(Array.from({ length: random.integer(0, 2) }, returnToApp));
}

async function cancelAsTraveller(world) {
  const { id: bookingId, travellerId } = pickRecent(world, world.bookings);
  const { paidPaisa, depositPaisa } = await world.backend.getRecord('bookings', bookingId);
  const expectedKeptPaisa = world.random.pick([0, depositPaisa, paidPaisa]);
  await world.backend.callAction(travellerId, 'bookings.cancel', {
    bookingId,
    expectedKeptPaisa,
    expectedRefundPaisa: paidPaisa - expectedKeptPaisa,
  });
}

async function settleProblem({ backend, random }) {
  const [problem] = await backend.listRecords('problems', { state: 'open' });
  const action = random.pick([
    'staff.upholdProblem',
    'staff.upholdProblem',
    'staff.dismissProblem',
  ]);
  if (problem)
    await backend.callAction('admin', action, {
      bookingId: problem.id,
      reason,
      amount: String(random.integer(10, 90)),
    });
}

async function settleRefund({ backend, random }) {
  const stuckRefunds = await backend.listRecords('refunds', { state: 'needs_person' });
  const action = random.pick(['staff.retryRefund', 'staff.recordManualRefund']);
  for (const { id } of stuckRefunds)
    await backend.callAction('admin', action, { refundId: id, transferReference: 'Manual' });
}

function changeWallet({ backend, random }) {
  const paymentMode = random.pick(['complete', 'complete', 'complete', 'complete', 'outage']);
  backend.wallet.setBehaviour({
    paymentMode,
    refundMode: random.pick(['complete', 'timeout', 'timeout', 'refuse']),
  });
}

/** Each step with its relative frequency. */
export const WEIGHTED_STEPS = [
  [3, addDeparture],
  [8, createBooking],
  [6, startPayment],
  [6, submitPayment],
  [2, cancelAsTraveller],
  [3, actOnBooking('bookings.confirm', ({ operatorId }) => operatorId)],
  [1, actOnBooking('bookings.decline', ({ operatorId }) => operatorId)],
  [1, actOnBooking('bookings.cancelAsOperator', ({ operatorId }) => operatorId)],
  [1, actOnBooking('staff.cancelBooking', () => 'admin')],
  [
    5,
    actOnBooking(
      'bookings.reportProblem',
      ({ travellerId }) => travellerId,
      { description: reason },
      20,
    ),
  ],
  [2, settleProblem],
  [1, settleRefund],
  [2, changeWallet],
  [
    1,
    ({ backend, random }) =>
      backend.wallet.decideDelayedPayments(random.pick(['completed', 'failed'])),
  ],
  [
    5,
    ({ backend, random }) =>
      backend.advanceTime(
        random.pick([MINUTE_MS, 31 * MINUTE_MS, 31 * MINUTE_MS, 3 * HOUR_MS, DAY_MS, 2 * DAY_MS]),
      ),
  ],
  [4, ({ backend }) => backend.runSweeps()],
  [1, ({ backend }) => Promise.all([backend.runSweeps(), backend.runSweeps()])],
  [3, (world) => awardPoints(world.backend.context, pickRecent(world, world.bookings, 20))],
  [
    2,
    ({ backend, random, travellerIds, stepNumber }) =>
      backend.callAction(random.pick(travellerIds), 'account.redeemReward', {
        rewardId: 'reward',
        requestId: `request-${stepNumber}`,
      }),
  ],
  [
    1,
    ({ backend, random, listings, stepNumber }) =>
      backend.callAction('admin', 'staff.recordPayout', {
        operatorId: random.pick(listings).operatorId,
        amount: random.pick(['50', '5k', '1 lakh']),
        transferReference: `Transfer ${stepNumber}`,
      }),
  ],
];
