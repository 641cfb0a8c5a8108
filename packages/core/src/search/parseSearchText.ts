import type { Category } from '../listings/records';
import type { Feature } from './features';
import type { SearchFilters } from './filters';
import { isNegated } from './grammar/context';
import { findLength, findMaxPricePaisa } from './grammar/interpretQuantities';
import { isMarker, type Token } from './grammar/meanings';
import { readQuantities } from './grammar/readQuantities';
import { tokenizeText } from './grammar/tokenizeText';

export const MAX_SEARCH_TEXT_LENGTH = 500;

const ACTIVITY_FEATURES: Feature[] = [
  'rafting',
  'paragliding',
  'bungee',
  'zipline',
  'canyoning',
  'boating',
  'biking',
];

export interface ParsedSearch extends SearchFilters {
  /** Words that the grammar does not know. They never narrow the results. */
  unplacedWords: string[];
  /** An amount was given in another currency, and was not taken as a budget. */
  hasForeignCurrency: boolean;
}

type TokenOf<Kind> = Extract<Token, { kind: Kind }>;

function selectTokens<Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind,
  negated = false,
): TokenOf<Kind>[] {
  return tokens.filter(
    (token, index): token is TokenOf<Kind> =>
      token.kind === kind && isNegated(tokens, index) === negated,
  );
}

function findCategory(tokens: Token[]): Category | undefined {
  const categories = selectTokens(tokens, 'category');
  const named = categories.find(({ isWeak }) => !isWeak);
  if (named) return named.value;
  if (selectTokens(tokens, 'place').some(({ routeId }) => routeId)) return 'trek';
  if (selectTokens(tokens, 'feature').some(({ value }) => ACTIVITY_FEATURES.includes(value)))
    return 'activity';
  return categories[0]?.value;
}

/** A route wins over a region, and a destination over where the trip starts from. */
function findPlace(tokens: Token[], category: Category | undefined): TokenOf<'place'> | undefined {
  const places = selectTokens(tokens, 'place');
  const destinations = places.filter((place) => {
    const index = tokens.indexOf(place);
    return !isMarker(tokens[index - 1], 'origin') && !isMarker(tokens[index + 1], 'originAfter');
  });
  return (
    places.find(({ routeId }) => routeId) ??
    destinations[0] ??
    (category === 'trek' ? undefined : places[0])
  );
}

function findDifficulty(tokens: Token[]): Pick<SearchFilters, 'difficulty' | 'excludedDifficulty'> {
  const levels = new Set(selectTokens(tokens, 'difficulty').map(({ value }) => value));
  // "Easy to moderate" is everything but hard.
  if (levels.size === 2 && levels.has('moderate'))
    return { excludedDifficulty: levels.has('easy') ? 'hard' : 'easy' };
  const [difficulty] = levels;
  return difficulty
    ? { difficulty }
    : { excludedDifficulty: selectTokens(tokens, 'difficulty', true)[0]?.value };
}

/** Reads a sentence in English, Nepali or romanised Nepali. Filters that it lacks are absent. */
export function parseSearchText(text: string): ParsedSearch {
  const tokens = tokenizeText(text.slice(0, MAX_SEARCH_TEXT_LENGTH));
  const quantities = readQuantities(tokens);
  const category = findCategory(tokens);
  const place = findPlace(tokens, category);
  const routeId = category === 'trek' ? place?.routeId : undefined;
  // In "Gokyo lake" the word is part of the route's name.
  const features = selectTokens(tokens, 'feature')
    .map(({ value }) => value)
    .filter((feature) => !routeId || feature !== 'lake');

  const filters: SearchFilters = {
    category,
    region: place?.value,
    routeId,
    excludedRegion: place ? undefined : selectTokens(tokens, 'place', true)[0]?.value,
    maxPricePaisa: findMaxPricePaisa(quantities),
    ...(findLength(quantities, category) ?? selectTokens(tokens, 'length')[0]?.value),
    ...findDifficulty(tokens),
    month: selectTokens(tokens, 'month')[0]?.value,
    features: features.length > 0 ? [...new Set(features)] : undefined,
  };
  return {
    ...Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== undefined)),
    unplacedWords: tokens
      .filter((token) => token.kind === 'unknown' && token.text.length > 2)
      .map((token) => token.text),
    hasForeignCurrency: quantities.some(({ unit }) => unit === 'foreignCurrency'),
  };
}
