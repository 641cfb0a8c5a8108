import { expect, test, vi } from 'vitest';
import { createTestBackend } from '../support/createTestBackend';
import { runSimulation } from './runSimulation';

const stepCount = Number(process.env.SIMULATION_STEPS ?? 400);
const seed = process.env.SIMULATION_SEED ?? 'goreto';

test(
  `seats, money, points and invoices stay consistent over ${stepCount} random steps`,
  { timeout: stepCount * 1000 },
  async ({ annotate }) => {
    const counts = await runSimulation(createTestBackend(), { seed, stepCount });
    await annotate(JSON.stringify(counts));
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining(['hold_expired', 'traveller_cancelled', 'trip_completed']),
    );
  },
);

test(
  'the simulation fails when the lookup before a refund retry is disabled',
  { timeout: 400_000 },
  async () => {
    const backend = createTestBackend();
    const { wallet } = backend;
    const lookUp = wallet.lookup.bind(wallet);
    vi.spyOn(wallet, 'lookup').mockImplementation(async (payment) => ({
      ...(await lookUp(payment)),
      refundedPaisa: 0,
    }));
    // Unlike the stand-in, this wallet does not stop a second full refund by itself.
    vi.spyOn(wallet, 'refund').mockImplementation(async ({ providerRef }, refundPaisa) => {
      wallet.getEntry(providerRef).refundedPaisa += refundPaisa;
      throw new Error('The refund request timed out');
    });
    await expect(runSimulation(backend, { seed: 'goreto', stepCount: 400 })).rejects.toThrow(
      'wallet takings less refunds',
    );
  },
);
