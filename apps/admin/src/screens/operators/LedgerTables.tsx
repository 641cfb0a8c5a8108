import type { LedgerEntry, Payout } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { createColumn, createMoneyColumn, createTimeColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { useLiveList } from '../../data/useLiveQuery';
import { getSectionUrl } from '../../navigation/sections';
import { StatusPill } from '../bookings/StatusPill';

export function LedgerTable({ operatorId }: { operatorId: string }): ReactNode {
  const entries = useLiveList<LedgerEntry>(operatorId, (client, maxCount, observer) =>
    client.operators.watchLedger({ operatorId }, maxCount, observer),
  );
  return (
    <RecordTable<LedgerEntry>
      label={t('operators.tabs.ledger')}
      resource={entries}
      empty={t('operators.noEntries')}
      columns={[
        createColumn(t('fields.booking'), ({ id, reference }) => (
          <Link href={getSectionUrl('bookings', { id })} className="text-link">
            {reference}
          </Link>
        )),
        createColumn(t('fields.listing'), ({ title }) => title),
        createColumn(t('fields.status'), ({ status }) => <StatusPill status={status} />),
        createMoneyColumn(t('statement.collectedPaisa'), ({ collectedPaisa }) => collectedPaisa),
        createMoneyColumn(t('statement.refundedPaisa'), ({ refundedPaisa }) => refundedPaisa),
        createMoneyColumn(t('rewards.reward'), ({ voucherPaisa }) => voucherPaisa),
        createMoneyColumn(t('operators.earned'), ({ earnedPaisa }) => earnedPaisa),
      ]}
    />
  );
}

export function PayoutTable({ operatorId }: { operatorId: string }): ReactNode {
  const payouts = useLiveList<Payout>(operatorId, (client, maxCount, observer) =>
    client.operators.watchPayouts({ operatorId }, maxCount, observer),
  );
  return (
    <RecordTable<Payout>
      label={t('operators.tabs.payouts')}
      resource={payouts}
      empty={t('operators.noPayouts')}
      columns={[
        createTimeColumn(t('fields.recorded'), ({ createdAt }) => createdAt),
        createColumn(t('fields.transferReference'), ({ transferReference }) => transferReference),
        createMoneyColumn(t('fields.amount'), ({ amountPaisa }) => amountPaisa),
      ]}
    />
  );
}
