import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { lookUpPayment } from './lookUpPayment';

/** Settles payments whose payer never came back through the return address. */
export async function lookUpOpenPayments(context: Context): Promise<void> {
  const duePayments = context.collections.payments.where('nextLookupAt', '<=', context.clock.now());
  await sweepQuery('lookUpOpenPayments', duePayments, (payment) => lookUpPayment(context, payment));
}
