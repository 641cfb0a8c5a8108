import { ActionError, type Statement } from '@goreto/core';
import {
  AggregateField,
  type AggregateQuery,
  type AggregateSpec,
  type AggregateSpecData,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import type { Context } from '../context';

const { sum } = AggregateField;

/** Summed by Firestore, which bills one read per 1,000 entries. */
export async function calculateStatement(
  context: Context,
  operatorId: string,
  transaction?: Transaction,
): Promise<Statement> {
  async function readSums<Spec extends AggregateSpec>(
    query: AggregateQuery<Spec>,
  ): Promise<AggregateSpecData<Spec>> {
    return (await (transaction?.get(query) ?? query.get())).data();
  }
  const entries = context.collections.ledgerEntries.where('operatorId', '==', operatorId);
  const payouts = context.collections.payouts.where('operatorId', '==', operatorId);
  const [{ earnedPaisa, ...totals }, { releasedPaisa }, { paidOutPaisa }] = await Promise.all([
    readSums(
      entries.aggregate({
        collectedPaisa: sum('collectedPaisa'),
        earnedPaisa: sum('earnedPaisa'),
        forfeitedPaisa: sum('forfeitedPaisa'),
        refundedPaisa: sum('refundedPaisa'),
        voucherPaisa: sum('voucherPaisa'),
      }),
    ),
    readSums(
      entries
        .where('releaseAt', '<=', context.clock.now())
        .aggregate({ releasedPaisa: sum('earnedPaisa') }),
    ),
    readSums(payouts.aggregate({ paidOutPaisa: sum('amountPaisa') })),
  ]);
  return {
    ...totals,
    paidOutPaisa,
    heldPaisa: earnedPaisa - releasedPaisa,
    owedPaisa: releasedPaisa - paidOutPaisa,
  };
}

export const getStatement: Handler<'account.getStatement'> = async (
  context,
  { operatorId },
  user,
) => {
  if (user.id !== operatorId && user.role !== 'admin') throw new ActionError('forbidden');
  return calculateStatement(context, operatorId);
};
