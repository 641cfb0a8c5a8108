import { formatDate, type Overview } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Panel } from '../../components/layout/Panel';
import { formatDateRange } from '../../i18n/formatDateRange';

const SERIES_CLASSES = {
  bookingCount: 'bg-blue',
  takenPaisa: 'bg-green',
  refundedPaisa: 'bg-amber',
};
const INTERVAL_COUNT = 4;
const compactFormat = new Intl.NumberFormat('en', { notation: 'compact' });

type Period = Overview['periods'][number];

interface PeriodChartProps {
  title: string;
  periods: Period[];
  series: (keyof typeof SERIES_CLASSES)[];
  /** The value that reads as 1 on the axis. */
  axisUnit: number;
  formatValue(value: number): string;
}

/** The smallest whole step with one significant digit whose axis covers `maxValue`. */
function calculateTickStep(maxValue: number): number {
  const minStep = Math.max(1, maxValue / INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

function PeriodBars(props: PeriodChartProps & { period: Period; axisMax: number }): ReactNode {
  const { period, series, formatValue, axisMax } = props;
  const { fromDate, toDate } = period;
  const lines = [
    formatDateRange(fromDate, toDate),
    ...series.map((name) => `${t(`overview.${name}`)}: ${formatValue(period[name])}`),
  ];
  return (
    <div
      role="img"
      aria-label={lines.join(', ')}
      tabIndex={0}
      className="group relative flex flex-1 items-end justify-center gap-1 px-1 hover:bg-ink/5"
    >
      {series.map((name) => (
        <span
          key={name}
          className={`w-7 rounded-t-sm ${SERIES_CLASSES[name]}`}
          style={{ height: `${(100 * period[name]) / axisMax}%` }}
        />
      ))}
      <span className="absolute top-full pt-1.5 text-center text-xs text-muted">
        {formatDate(fromDate).replace(/ \d{4}$/, '')}
      </span>
      <span className="pointer-events-none absolute right-0 bottom-full z-10 hidden rounded bg-ink px-3 py-2 text-xs whitespace-pre text-card group-hover:block group-focus:block">
        {lines.join('\n')}
      </span>
    </div>
  );
}

export function PeriodChart(props: PeriodChartProps): ReactNode {
  const { title, periods, series, axisUnit } = props;
  const values = periods.flatMap((period) => series.map((name) => period[name]));
  const step = calculateTickStep(Math.max(...values) / axisUnit);
  const ticks = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => index * step);
  return (
    <Panel isCard title={title}>
      <div aria-hidden className="flex justify-end gap-4 text-xs text-muted md:-mt-5.5">
        {series.map((name) => (
          <span key={name} className="flex items-center gap-1.5">
            <span className={`size-2.5 rounded-xs ${SERIES_CLASSES[name]}`} />
            {t(`overview.${name}`)}
          </span>
        ))}
      </div>
      <div className="relative mt-3 mb-5 ml-11 flex min-h-38 grow">
        <div aria-hidden className="absolute inset-0 flex flex-col-reverse justify-between">
          {ticks.map((tick) => (
            <span key={tick} className="relative border-t">
              <span className="absolute -top-2 right-full pr-2 text-xs text-muted">
                {compactFormat.format(tick)}
              </span>
            </span>
          ))}
        </div>
        {periods.map((period) => (
          <PeriodBars
            key={period.fromDate}
            {...props}
            period={period}
            axisMax={step * INTERVAL_COUNT * axisUnit}
          />
        ))}
      </div>
    </Panel>
  );
}
