import {
  formatCsv,
  PAISA_PER_RUPEE,
  splitWords,
  STATEMENT_LINES,
  toNepalDate,
  type LedgerEntry,
  type Operator,
  type Payout,
  type Statement,
} from '@goreto/core';
import { t } from 'i18next';
import { downloadFile } from '../../data/downloadFile';
import type { StaffServices } from '../../services';

type CsvRows = Parameters<typeof formatCsv>[0];

const ENTRY_AMOUNTS = [
  'collectedPaisa',
  'refundedPaisa',
  'forfeitedPaisa',
  'voucherPaisa',
] as const;

/** A plain number, so that a spreadsheet can sum it. */
function toRupees(amountPaisa: number): number {
  return amountPaisa / PAISA_PER_RUPEE;
}

function buildTotalRows(statement: Statement): CsvRows {
  return STATEMENT_LINES.map((line) => [t(`statement.${line}`), toRupees(statement[line])]);
}

function buildLedgerRows(entries: LedgerEntry[]): CsvRows {
  const headings = [
    t('fields.booking'),
    t('fields.listing'),
    t('fields.starts'),
    t('fields.status'),
    ...ENTRY_AMOUNTS.map((name) => t(`statement.${name}`)),
    t('operators.earned'),
  ];
  const rows = entries.map((entry) => [
    entry.reference,
    entry.title,
    entry.startDate,
    t(`bookingStatus.${entry.status}`),
    ...ENTRY_AMOUNTS.map((name) => toRupees(entry[name])),
    toRupees(entry.earnedPaisa),
  ]);
  return [headings, ...rows];
}

function buildPayoutRows(payouts: Payout[]): CsvRows {
  return [
    [t('fields.transferReference'), t('fields.recorded'), t('statement.paidOutPaisa')],
    ...payouts.map((payout) => [
      payout.transferReference,
      toNepalDate(payout.createdAt),
      toRupees(payout.amountPaisa),
    ]),
  ];
}

export async function exportStatement(
  { client, clock }: StaffServices,
  { id: operatorId, businessName }: Operator,
): Promise<void> {
  const [statement, entries, payouts] = await Promise.all([
    client.callAction('account.getStatement', { operatorId }),
    client.staff.fetchStatementRecords('ledgerEntries', operatorId),
    client.staff.fetchStatementRecords('payouts', operatorId),
  ]);
  const today = toNepalDate(clock.now());
  const csv = formatCsv([
    [businessName, t('operators.csvTitle', { today })],
    ...buildTotalRows(statement),
    [],
    ...buildLedgerRows(entries),
    [],
    ...buildPayoutRows(payouts),
  ]);
  const url = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  downloadFile(url, `${['statement', ...splitWords(businessName), today].join('-')}.csv`);
  URL.revokeObjectURL(url);
}
