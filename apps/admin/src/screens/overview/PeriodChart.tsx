import { formatDate, type Overview } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import { Panel } from '../../components/layout/Panel';
import { formatDateRange } from '../../i18n/formatDateRange';

const SERIES_COLORS = {
  bookingCount: 'var(--color-blue)',
  takenPaisa: 'var(--color-green)',
  refundedPaisa: 'var(--color-amber)',
};
const AXIS_PROPS = { tick: { fill: 'var(--color-muted)' }, tickLine: false, axisLine: false };
const TOOLTIP_STYLE = { background: 'var(--color-card)', borderColor: 'var(--color-line)' };
const compactFormat = new Intl.NumberFormat('en', {
  notation: 'compact',
  maximumSignificantDigits: 3,
});

interface PeriodChartProps {
  title: string;
  periods: Overview['periods'];
  series: (keyof typeof SERIES_COLORS)[];
  /** The value that reads as 1 on the axis. */
  axisUnit: number;
  formatValue(value: number): string;
}

/** The chart's text equivalent, for screen readers. */
function PeriodList({ periods, series, formatValue }: PeriodChartProps): ReactNode {
  return (
    <ul className="sr-only">
      {periods.map((period) => (
        <li key={period.fromDate}>
          {formatDateRange(period.fromDate, period.toDate)}
          {series.map((name) => `, ${t(`overview.${name}`)}: ${formatValue(period[name])}`)}
        </li>
      ))}
    </ul>
  );
}

export function PeriodChart(props: PeriodChartProps): ReactNode {
  const { title, periods, series, axisUnit, formatValue } = props;
  return (
    <Panel isCard title={title}>
      <BarChart
        responsive
        title={title}
        data={periods}
        height={210}
        width="100%"
        className="text-xs"
      >
        <CartesianGrid vertical={false} stroke="var(--color-line)" />
        <XAxis
          {...AXIS_PROPS}
          dataKey="fromDate"
          tickFormatter={(date) => formatDate(date).replace(/ \d{4}$/, '')}
        />
        <YAxis
          {...AXIS_PROPS}
          width={48}
          allowDecimals={false}
          tickFormatter={(value) => compactFormat.format(value / axisUnit)}
        />
        <Tooltip
          contentStyle={TOOLTIP_STYLE}
          cursor={{ fill: 'var(--color-fill)' }}
          formatter={(value) => formatValue(Number(value))}
          labelFormatter={(_label, [bar]) =>
            bar && formatDateRange(bar.payload.fromDate, bar.payload.toDate)
          }
        />
        <Legend align="right" verticalAlign="top" height={28} iconSize={10} itemSorter={null} />
        {series.map((name) => (
          <Bar
            key={name}
            dataKey={name}
            name={t(`overview.${name}`)}
            fill={SERIES_COLORS[name]}
            maxBarSize={28}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
      <PeriodList {...props} />
    </Panel>
  );
}
