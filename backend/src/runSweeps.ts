import { applyDeadlines } from './bookings/applyDeadlines';
import type { Context } from './context';
import { logFailure } from './logFailure';
import { lookUpOpenPayments } from './payments/lookUpOpenPayments';

/** Payments come first, so that a deadline sees the money that arrived before it. */
const SWEEPS: ((context: Context) => Promise<unknown>)[] = [lookUpOpenPayments, applyDeadlines];

/** All scheduled work. Safe to repeat, and to overlap with another run. */
export async function runSweeps(context: Context): Promise<void> {
  for (const sweep of SWEEPS) {
    await sweep(context).catch((error: unknown) => logFailure(sweep.name, error));
  }
}
