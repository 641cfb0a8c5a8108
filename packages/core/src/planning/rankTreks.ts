import { sumBy, uniqueBy } from '../collectionUtils';
import { DIFFICULTIES, type Listing } from '../listings/records';
import { checkRoute } from './checkAscent';

/** In the same order as `DIFFICULTIES`. */
export const FITNESS_LEVELS = ['low', 'medium', 'high'] as const;
export const ILLNESS_HISTORIES = ['none', 'mild', 'severe'] as const;

const MAX_RECOMMENDATIONS = 5;
const MONSOON_MONTHS = [6, 7, 8];
const RAIN_SHADOW_REGIONS = ['mustang', 'dolpo'];
const ILLNESS_RISK_FROM_M = 2450;

export interface TrekPreferences {
  fitness: (typeof FITNESS_LEVELS)[number];
  days: number;
  month: number;
  maxAltitudeM: number;
  illness: (typeof ILLNESS_HISTORIES)[number];
}

/** A factor with a positive weight is a reason, and one with a negative weight is a caution. */
const FACTOR_WEIGHTS = {
  inSeason: 4,
  rainShadow: 2,
  suitsFitness: 2,
  gentleAscent: 1,
  wellRated: 0.5,
  outOfSeason: -4,
  aboveFitness: -3,
  moderateAscent: -0.5,
  fastAscent: -2,
  pastIllness: -2,
};

export type TrekFactor = keyof typeof FACTOR_WEIGHTS;

export interface TrekRecommendation {
  listing: Listing;
  reasons: TrekFactor[];
  cautions: TrekFactor[];
}

export interface TrekAdvice {
  recommendations: TrekRecommendation[];
  /** With no recommendation: the answer to relax, and what the nearest trek needs. */
  relaxation: { answer: 'days' | 'altitude' | 'both'; days: number; altitudeM: number } | null;
}

function listFactors(listing: Listing, { month, fitness, illness }: TrekPreferences): TrekFactor[] {
  const { risk } = checkRoute(listing.route);
  const effortGap =
    DIFFICULTIES.indexOf(listing.difficulty ?? 'moderate') - FITNESS_LEVELS.indexOf(fitness);
  const sleepsHigh = listing.route.some(
    ({ sleepAltitudeM }) => sleepAltitudeM >= ILLNESS_RISK_FROM_M,
  );
  const applies: Record<TrekFactor, boolean> = {
    inSeason: listing.bestMonths.includes(month),
    rainShadow: MONSOON_MONTHS.includes(month) && RAIN_SHADOW_REGIONS.includes(listing.region),
    suitsFitness: effortGap === 0,
    gentleAscent: risk === 'low',
    wellRated: listing.ratingAvg >= 4.5,
    outOfSeason: !listing.bestMonths.includes(month),
    aboveFitness: effortGap > 0,
    moderateAscent: risk === 'moderate',
    fastAscent: risk === 'high',
    pastIllness: (illness === 'severe' && sleepsHigh) || (illness === 'mild' && risk === 'high'),
  };
  return (Object.keys(applies) as TrekFactor[]).filter((factor) => applies[factor]);
}

/** One extra day counts as much as 300 m of extra height. */
function findRelaxation(treks: Listing[], preferences: TrekPreferences): TrekAdvice['relaxation'] {
  const [nearest] = treks
    .map(({ days, maxAltitudeM }) => {
      const altitudeM = maxAltitudeM ?? 0;
      const [extraDays, extraM] = [
        Math.max(0, days - preferences.days),
        Math.max(0, altitudeM - preferences.maxAltitudeM),
      ];
      return { days, altitudeM, extraDays, extraM, gap: extraDays + extraM / 300 };
    })
    .sort((first, second) => first.gap - second.gap);
  if (!nearest) return null;
  const { days, altitudeM, extraDays, extraM } = nearest;
  if (extraDays > 0 && extraM > 0) return { answer: 'both', days, altitudeM };
  return { answer: extraDays > 0 ? 'days' : 'altitude', days, altitudeM };
}

/** Days and height are hard limits. Each route is recommended once, with its best listing. */
export function rankTreks(treks: Listing[], preferences: TrekPreferences): TrekAdvice {
  const ranked = treks
    .filter(
      ({ days, maxAltitudeM }) =>
        days <= preferences.days && (maxAltitudeM ?? 0) <= preferences.maxAltitudeM,
    )
    .map((listing) => {
      const factors = listFactors(listing, preferences);
      return {
        listing,
        factors,
        score: sumBy(factors, (factor) => FACTOR_WEIGHTS[factor]) + listing.ratingAvg / 10,
      };
    })
    .sort((first, second) => second.score - first.score);
  const recommendations = uniqueBy(ranked, ({ listing }) => listing.routeId ?? listing.id)
    .slice(0, MAX_RECOMMENDATIONS)
    .map(({ listing, factors }) => ({
      listing,
      reasons: factors.filter((factor) => FACTOR_WEIGHTS[factor] > 0),
      cautions: factors.filter((factor) => FACTOR_WEIGHTS[factor] < 0),
    }));
  return {
    recommendations,
    relaxation: recommendations.length > 0 ? null : findRelaxation(treks, preferences),
  };
}
