import { ActionError, HOUR_MS } from '@goreto/core';
import { expect, vi } from 'vitest';
import { createRandom } from '../../dev/sample/random';
import { assertInvariants } from './invariants';
import { addDeparture, createBooking, WEIGHTED_STEPS } from './steps';

const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array(weight).fill(step));
const CRASH_PROBABILITY = 0.08;
/** A price with paisa, an ordinary one, and one that needs several payments. */
const PRICES_PAISA = [33_333, 5_000_000, 30_000_000];

class SimulatedCrash extends Error {}

async function createWorld(backend, seed) {
  await backend.createAccount({ id: 'admin', role: 'admin' });
  await backend.callAction('admin', 'staff.saveReward', {
    rewardId: 'reward',
    title: 'Reward',
    costPoints: '100',
    discount: '1000',
  });
  const world = {
    backend,
    random: createRandom(seed),
    travellerIds: await Promise.all(
      Array.from({ length: 6 }, (_, index) => backend.createAccount({ id: `traveller${index}` })),
    ),
    listings: await Promise.all(
      PRICES_PAISA.map((pricePaisa) => backend.createListing({ pricePaisa, days: 2 })),
    ),
    departures: [],
    bookings: [],
    payments: [],
    stepNumber: 0,
  };
  await addDeparture(world);
  while (world.bookings.length === 0) await runStep(world, createBooking);
  return world;
}

/** Makes one of the step's transactions fail, either before it starts or just after it commits. */
function injectCrash({ backend, random }) {
  const { db } = backend.context;
  const runTransaction = db.runTransaction.bind(db);
  const commitsFirst = random.pick([true, false]);
  let remainingCount = random.integer(1, 3);
  return vi.spyOn(db, 'runTransaction').mockImplementation(async (update) => {
    remainingCount -= 1;
    if (remainingCount !== 0) return runTransaction(update);
    if (commitsFirst) await runTransaction(update);
    throw new SimulatedCrash();
  });
}

async function runStep(world, step) {
  const crash = world.random.between(0, 1) < CRASH_PROBABILITY ? injectCrash(world) : null;
  try {
    await step(world);
  } catch (error) {
    // A refusal is a valid outcome of a random step.
    if (!(error instanceof ActionError || error instanceof SimulatedCrash)) throw error;
  } finally {
    crash?.mockRestore();
  }
}

/** With a healthy wallet, the sweeps must find every payment and send every refund. */
async function drainMoney(backend) {
  backend.wallet.setBehaviour({ paymentMode: 'complete', refundMode: 'complete' });
  backend.wallet.decideDelayedPayments('completed');
  backend.advanceTime(2 * HOUR_MS);
  await backend.runSweeps();
  expect(await backend.listRecords('payments', { state: 'initiated' })).toEqual([]);
  expect(await backend.listRecords('refunds', { state: 'pending' })).toEqual([]);
}

/** Returns how often each event happened, and how many records of each kind were made. */
export async function runSimulation(backend, { seed, stepCount }) {
  const world = await createWorld(backend, seed);
  const checkInterval = Math.max(20, stepCount / 100);
  for (world.stepNumber = 1; world.stepNumber <= stepCount; world.stepNumber += 1) {
    await runStep(world, world.random.pick(STEPS));
    if (world.stepNumber % checkInterval === 0) await assertInvariants(backend);
  }
  await drainMoney(backend);
  await assertInvariants(backend);

  const counts = {};
  const entries = (await backend.listRecords('bookings')).flatMap(({ history }) => history);
  for (const { event } of entries) counts[event] = (counts[event] ?? 0) + 1;
  for (const name of ['payments', 'refunds', 'invoices', 'vouchers', 'payouts'])
    counts[name] = (await backend.listRecords(name)).length;
  return counts;
}
