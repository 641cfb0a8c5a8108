import { checkRoute, DIFFICULTIES, PAISA_PER_RUPEE, type Listing } from '@goreto/core';
import { t } from 'i18next';
import { formatAltitude, formatLength, formatMoney } from '../../i18n/format';

const RISK_ORDER = ['low', 'moderate', 'high'];

export interface ComparisonRow {
  label: string;
  format(trek: Listing): string;
  /** The lowest cost is the best value. */
  getCost(trek: Listing): number;
}

function getDailyPrice({ pricePaisa, days }: Listing): number {
  return Math.round(pricePaisa / days / PAISA_PER_RUPEE) * PAISA_PER_RUPEE;
}

export function listComparisonRows(): ComparisonRow[] {
  return [
    {
      label: t('price.title'),
      format: (trek) => formatMoney(trek.pricePaisa),
      getCost: (trek) => trek.pricePaisa,
    },
    {
      label: t('compare.perDay'),
      format: (trek) => formatMoney(getDailyPrice(trek)),
      getCost: getDailyPrice,
    },
    { label: t('listings.length'), format: formatLength, getCost: (trek) => trek.days },
    {
      label: t('listings.maxAltitude'),
      format: (trek) => formatAltitude(trek.maxAltitudeM ?? 0),
      getCost: (trek) => trek.maxAltitudeM ?? 0,
    },
    {
      label: t('listings.difficulty'),
      format: (trek) => t(`difficulty.${trek.difficulty ?? 'moderate'}`),
      getCost: (trek) => DIFFICULTIES.indexOf(trek.difficulty ?? 'moderate'),
    },
    {
      label: t('ascent.riskLabel'),
      format: (trek) => t(`ascent.risk.${checkRoute(trek.route).risk}`),
      getCost: (trek) => RISK_ORDER.indexOf(checkRoute(trek.route).risk),
    },
    {
      label: t('compare.rating'),
      format: (trek) =>
        trek.ratingCount > 0
          ? `${trek.ratingAvg.toFixed(1)} (${trek.ratingCount})`
          : t('listings.unrated'),
      getCost: (trek) => -trek.ratingAvg,
    },
    {
      label: t('listings.included'),
      format: (trek) =>
        trek.inclusionKinds.map((kind) => t(`compare.inclusion.${kind}`)).join('\n') || '–',
      getCost: (trek) => -trek.inclusionKinds.length,
    },
  ];
}

/** Nothing is best in a row where all are equal. */
export function isBestInRow(row: ComparisonRow, trek: Listing, treks: Listing[]): boolean {
  const costs = treks.map(row.getCost);
  return row.getCost(trek) === Math.min(...costs) && new Set(costs).size > 1;
}
