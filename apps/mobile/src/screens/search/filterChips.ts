import { findKnownRoute, formatMonthName, isStay, type SearchFilters } from '@goreto/core';
import { t } from 'i18next';
import { useLanguage } from '../../i18n/language';

export const FILTER_GROUPS = [
  'category',
  'region',
  'price',
  'days',
  'difficulty',
  'month',
] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

/** The edit that removes each group's filters. */
export const CLEARED_FILTERS: Record<FilterGroup, SearchFilters> = {
  category: { category: undefined },
  region: { region: undefined, routeId: undefined, excludedRegion: undefined },
  price: { maxPricePaisa: undefined },
  days: { minDays: undefined, maxDays: undefined },
  difficulty: { difficulty: undefined, excludedDifficulty: undefined },
  month: { month: undefined },
};

export interface FilterChip {
  label: string;
  /** The sheet that edits it. A feature has none, and can only be removed. */
  group?: FilterGroup;
  removal: SearchFilters;
}

export function describeLength({ category, minDays, maxDays }: SearchFilters): string | undefined {
  const unitKey = category && isStay(category) ? 'format.nights' : 'format.days';
  const length = t(unitKey, { count: maxDays ?? minDays ?? 0 });
  if (minDays && maxDays) return minDays === maxDays ? length : `${minDays}–${length}`;
  if (maxDays) return t('search.upTo', { value: length });
  return minDays ? t('search.atLeast', { value: length }) : undefined;
}

function describeGroup(filters: SearchFilters, group: FilterGroup): string | undefined {
  const { category, region, excludedRegion, maxPricePaisa, difficulty, excludedDifficulty, month } =
    filters;
  switch (group) {
    case 'category':
      return category && t(`categoryPlural.${category}`);
    case 'region':
      if (!region && excludedRegion)
        return t('search.not', { value: t(`region.${excludedRegion}`) });
      return findKnownRoute(filters.routeId)?.name ?? (region && t(`region.${region}`));
    case 'price':
      return maxPricePaisa ? t('search.upToPrice', { maxPricePaisa }) : undefined;
    case 'days':
      return describeLength(filters);
    case 'difficulty':
      if (difficulty) return t(`difficulty.${difficulty}`);
      return (
        excludedDifficulty &&
        t('search.not', { value: t(`difficulty.${excludedDifficulty}`).toLowerCase() })
      );
    case 'month':
      return month ? formatMonthName(month, useLanguage.getState()) : undefined;
  }
}

export function listActiveChips(filters: SearchFilters): FilterChip[] {
  const { features = [] } = filters;
  const groupChips = FILTER_GROUPS.flatMap((group) => {
    const label = describeGroup(filters, group);
    return label ? { label, group, removal: CLEARED_FILTERS[group] } : [];
  });
  const featureChips = features.map((feature) => ({
    label: t(`search.features.${feature}`),
    removal: { features: features.filter((other) => other !== feature) },
  }));
  return [...groupChips, ...featureChips];
}
