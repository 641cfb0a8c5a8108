import {
  countDaysBetween,
  formatDateTime,
  formatRupees,
  toNepalDate,
  type EpochMs,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Pill } from '../base/Pill';
import type { Column } from './Table';

const LONG_WAIT_DAYS = 3;

export function createColumn<Row>(
  heading: string,
  renderCell: (row: Row) => ReactNode,
): Column<Row> {
  return { heading, renderCell };
}

export function createMoneyColumn<Row>(
  heading: string,
  getAmountPaisa: (row: Row) => number,
): Column<Row> {
  return { heading, isRightAligned: true, renderCell: (row) => formatRupees(getAmountPaisa(row)) };
}

export function createTimeColumn<Row>(
  heading: string,
  getTime: (row: Row) => EpochMs,
): Column<Row> {
  return createColumn(heading, (row) => (
    <span className="whitespace-nowrap text-muted">{formatDateTime(getTime(row))}</span>
  ));
}

/** Long text, cut at two lines. */
export function createExcerptColumn<Row>(
  heading: string,
  getText: (row: Row) => string,
): Column<Row> {
  return createColumn(heading, (row) => <span className="line-clamp-2">{getText(row)}</span>);
}

function WaitPill({ since }: { since: EpochMs }): ReactNode {
  const { clock } = useServices();
  const count = Math.max(0, countDaysBetween(toNepalDate(since), toNepalDate(clock.now())));
  return (
    <Pill tone={count >= LONG_WAIT_DAYS ? 'red' : 'amber'}>{t('common.waitDays', { count })}</Pill>
  );
}

export function createWaitColumn<Row>(getStartTime: (row: Row) => EpochMs | null): Column<Row> {
  return createColumn(t('fields.waiting'), (row) => {
    const since = getStartTime(row);
    return since && <WaitPill since={since} />;
  });
}
