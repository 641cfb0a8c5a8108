import { formatNumber, formatRupees, PAISA_PER_RUPEE, sumBy, type Overview } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Panel } from '../../components/layout/Panel';
import { PeriodChart } from './PeriodChart';
import { TopRegions } from './TopRegions';

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <div className="px-4 py-3">
      <dt className="font-medium text-muted">{label}</dt>
      <dd className="text-xl font-semibold tracking-tight">{value}</dd>
    </div>
  );
}

export function Activity({ periods, topRegions }: Overview): ReactNode {
  const bookingCount = sumBy(periods, (period) => period.bookingCount);
  const takenPaisa = sumBy(periods, (period) => period.takenPaisa);
  const refundedPaisa = sumBy(periods, (period) => period.refundedPaisa);
  return (
    <div className="grid gap-3 lg:grid-cols-3">
      <dl className="card col-span-full grid grid-cols-2 lg:grid-cols-4 lg:divide-x">
        <Total label={t('overview.bookingCount')} value={formatNumber(bookingCount)} />
        <Total label={t('overview.takenPaisa')} value={formatRupees(takenPaisa)} />
        <Total label={t('overview.refundedPaisa')} value={formatRupees(refundedPaisa)} />
        <Total label={t('overview.net')} value={formatRupees(takenPaisa - refundedPaisa)} />
      </dl>
      <div className="col-span-full">
        <PeriodChart
          title={t('overview.moneyChart')}
          periods={periods}
          series={['takenPaisa', 'refundedPaisa']}
          axisUnit={PAISA_PER_RUPEE}
          formatValue={formatRupees}
        />
      </div>
      <div className="grid lg:col-span-2">
        <PeriodChart
          title={t('overview.bookingChart')}
          periods={periods}
          series={['bookingCount']}
          axisUnit={1}
          formatValue={formatNumber}
        />
      </div>
      <Panel isCard title={t('overview.topRegions')}>
        <TopRegions regions={topRegions} />
      </Panel>
    </div>
  );
}
