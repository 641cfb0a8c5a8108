import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { addNotice } from '../notices/addNotice';
import { deriveId } from '../security/hashes';
import { calculateStatement } from './getStatement';

/** The transfer's reference names the payout, so one transfer cannot be recorded twice. */
export const recordPayout: Handler<'staff.recordPayout'> = (
  context,
  { operatorId, amount: amountPaisa, transferReference },
  admin,
) =>
  runQueuedTransaction(context, `payouts/${operatorId}`, async (transaction) => {
    if (operatorId === admin.id) throw new ActionError('forbidden');
    const reference = context.collections.payouts.doc(
      deriveId(operatorId, transferReference.toUpperCase()),
    );
    if ((await transaction.get(reference)).exists)
      throw new ActionError('transfer_recorded', { field: 'transferReference' });
    const { owedPaisa } = await calculateStatement(context, operatorId, transaction);
    if (amountPaisa > owedPaisa)
      throw new ActionError('amount_above_limit', {
        field: 'amount',
        values: { limitPaisa: owedPaisa },
      });

    transaction.create(reference, {
      id: reference.id,
      operatorId,
      amountPaisa,
      transferReference,
      createdAt: context.clock.now(),
    });
    addNotice(context, transaction, {
      userId: operatorId,
      key: 'account.payout_recorded',
      values: { amountPaisa },
      link: 'operator/earnings',
    });
  });
