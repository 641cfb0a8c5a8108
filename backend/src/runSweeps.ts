import { applyDeadlines } from './bookings/applyDeadlines';
import { sendBalanceReminders } from './bookings/sendBalanceReminders';
import type { Context } from './context';
import { processDeletionRequests } from './deletion/processDeletionRequests';
import { deleteUnusedUploads } from './files/deleteUnusedUploads';
import { refundCancelledDepartures } from './listings/cancelDeparture';
import { logFailure } from './logFailure';
import { syncOperators } from './operators/syncOperators';
import { lookUpOpenPayments } from './payments/lookUpOpenPayments';
import { sendRefunds } from './payments/sendRefunds';

/** Payments come first, so that a deadline sees the money that arrived before it. */
const SWEEPS: ((context: Context) => Promise<unknown>)[] = [
  lookUpOpenPayments,
  syncOperators,
  refundCancelledDepartures,
  applyDeadlines,
  sendBalanceReminders,
  sendRefunds,
  processDeletionRequests,
  deleteUnusedUploads,
];

/** All scheduled work. Safe to repeat, and to overlap with another run. */
export async function runSweeps(context: Context): Promise<void> {
  for (const sweep of SWEEPS) {
    await sweep(context).catch((error: unknown) => logFailure(sweep.name, error));
  }
}
