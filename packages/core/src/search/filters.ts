import type { NepalDate } from '../dates/nepalDate';
import type { Category, Difficulty, Listing } from '../listings/records';
import type { RegionId } from '../places/regions';
import type { Feature } from './features';
import { getFeatureTerm } from './searchTerms';

export interface SearchFilters {
  category?: Category;
  region?: RegionId;
  routeId?: string;
  maxPricePaisa?: number;
  minDays?: number;
  maxDays?: number;
  difficulty?: Difficulty;
  /** 1 is January. Keeps only listings with an open departure in that month. */
  month?: number;
  features?: Feature[];
  excludedRegion?: RegionId;
  excludedDifficulty?: Difficulty;
}

/** Only treks are graded, so the difficulty in "easy tour" does not narrow anything. */
export function getRequiredDifficulty({
  category = 'trek',
  difficulty,
}: SearchFilters): Difficulty | undefined {
  return category === 'trek' ? difficulty : undefined;
}

export function matchesFilters(
  listing: Listing,
  filters: SearchFilters,
  today: NepalDate,
): boolean {
  const {
    maxPricePaisa = Infinity,
    minDays = 0,
    maxDays = Infinity,
    month,
    features = [],
  } = filters;
  const equalityFields = ['category', 'region', 'routeId'] as const;
  const difficulty = getRequiredDifficulty(filters);
  return (
    equalityFields.every(
      (field) => filters[field] === undefined || filters[field] === listing[field],
    ) &&
    (!difficulty || listing.difficulty === difficulty) &&
    listing.region !== filters.excludedRegion &&
    listing.difficulty !== filters.excludedDifficulty &&
    listing.pricePaisa <= maxPricePaisa &&
    listing.days >= minDays &&
    listing.days <= maxDays &&
    features.every((feature) => listing.terms.includes(getFeatureTerm(feature))) &&
    (!month ||
      listing.lastOpenDates.some((date) => date >= today && Number(date.slice(5, 7)) === month))
  );
}

/** Adds what the model read to the filters that are still unset. Typed and edited values win. */
export function addSuggestedFilters(
  filters: SearchFilters,
  suggested: SearchFilters,
): SearchFilters {
  const { minDays, maxDays, ...otherSuggestions } = suggested;
  const hasLength = filters.minDays !== undefined || filters.maxDays !== undefined;
  const merged = { ...otherSuggestions, ...(!hasLength && { minDays, maxDays }), ...filters };
  if (merged.region === filters.excludedRegion) delete merged.region;
  if (merged.difficulty === filters.excludedDifficulty) delete merged.difficulty;
  return merged;
}
