import { formatNumber, type Overview } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';

export function TopRegions({ regions }: { regions: Overview['topRegions'] }): ReactNode {
  const maxCount = regions[0]?.bookingCount;
  if (!maxCount) return <p className="m-auto text-muted">{t('overview.noBookings')}</p>;
  return (
    <ol className="grid gap-3 pt-2">
      {regions.map(({ region, bookingCount }) => (
        <li key={region} className="grid grid-cols-[6rem_1fr_2.5rem] items-center gap-2">
          {t(`region.${region}`)}
          <span className="h-2 rounded-full bg-fill">
            <span
              className="block h-full rounded-full bg-blue"
              style={{ width: `${(100 * bookingCount) / maxCount}%` }}
            />
          </span>
          <span className="text-right font-semibold tabular-nums">
            {formatNumber(bookingCount)}
          </span>
        </li>
      ))}
    </ol>
  );
}
