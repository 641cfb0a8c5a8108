import { INCLUSION_KINDS, type Listing } from '../listings/records';
import { splitWords } from '../text/normalizeText';
import { FEATURE_PHRASES, FEATURES, type Feature } from './features';

// Every search is one `array-contains-any` query on `Listing.terms`, so each sort order needs one index.

type Facets = Partial<Pick<Listing, 'category' | 'region' | 'difficulty'>>;

/** One term for any combination of facets. With none, it matches every listing. */
export function getFacetTerm({ category, region, difficulty }: Facets): string {
  return ['facets', category, region, difficulty].join(':');
}

/** Longer trips share this length's term, which keeps a range within a query's 30 values. */
const MAX_INDEXED_DAYS = 21;

/** Narrows `facetTerm` to each length from `minDays` to `maxDays`. Returns at least one term. */
export function listLengthTerms(facetTerm: string, minDays = 1, maxDays = Infinity): string[] {
  const firstDayCount = Math.min(minDays, MAX_INDEXED_DAYS);
  const length = Math.max(1, Math.min(maxDays, MAX_INDEXED_DAYS) - firstDayCount + 1);
  return Array.from({ length }, (_, index) => `${facetTerm}:${firstDayCount + index}`);
}

export const getRouteTerm = (routeId: string): string => `route:${routeId}`;
export const getFeatureTerm = (feature: Feature): string => `feature:${feature}`;
export const getTitleTerm = (word: string): string => `title:${word}`;

function listFeatures(listing: Omit<Listing, 'terms'>): Feature[] {
  const text = ` ${splitWords([listing.title, listing.description, ...listing.inclusions].join(' ')).join(' ')} `;
  const tickedKinds: string[] = listing.inclusionKinds.flatMap((kind) =>
    kind === 'meals' ? [kind, 'breakfast'] : kind,
  );
  return FEATURES.filter((feature) =>
    // A description may mention meals only to say that they are not included.
    INCLUSION_KINDS.some((kind) => kind === feature)
      ? tickedKinds.includes(feature)
      : FEATURE_PHRASES[feature].some((phrase) => text.includes(` ${phrase} `)),
  );
}

export function buildSearchTerms(listing: Omit<Listing, 'terms'>): string[] {
  const facetTerms = [listing.category, undefined].flatMap((category) =>
    [listing.region, undefined].flatMap((region) =>
      [listing.difficulty, undefined].map((difficulty) =>
        getFacetTerm({ category, region, difficulty }),
      ),
    ),
  );
  const routeTerms = listing.routeId ? [getRouteTerm(listing.routeId)] : [];
  return [
    ...new Set([
      ...facetTerms,
      ...facetTerms.flatMap((term) => listLengthTerms(term, listing.days, listing.days)),
      ...routeTerms,
      ...listFeatures(listing).map(getFeatureTerm),
      ...splitWords(listing.title).map(getTitleTerm),
    ]),
  ];
}
