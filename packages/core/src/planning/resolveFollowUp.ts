import { DIFFICULTIES, type Listing } from '../listings/records';
import type { SearchFilters } from '../search/filters';
import { parseSearchText } from '../search/parseSearchText';

/** Each comparative, and the filter that it makes relative to the listing under discussion. */
const COMPARATIVES: [pattern: RegExp, getFilters: (listing: Listing) => SearchFilters][] = [
  [
    /cheaper|less expensive|lower price|too expensive|sasto|सस्तो/i,
    ({ pricePaisa }) => ({ maxPricePaisa: pricePaisa - 1 }),
  ],
  [
    /shorter|fewer days|too long|chh?oto|छोटो/i,
    ({ days }) => ({ minDays: undefined, maxDays: days - 1 }),
  ],
  [
    /longer|more days|too short|lamo|लामो/i,
    ({ days }) => ({ minDays: days + 1, maxDays: undefined }),
  ],
  [
    /easier|gentler|too hard|sajilo|सजिलो/i,
    ({ difficulty }) => ({ difficulty: DIFFICULTIES[difficulty === 'hard' ? 1 : 0] }),
  ],
  [
    /harder|tougher|too easy/i,
    ({ difficulty }) => ({ difficulty: DIFFICULTIES[difficulty === 'easy' ? 1 : 2] }),
  ],
];
const ALTERNATIVE_PATTERN =
  /\b(another|other|others|else|different|alternatives?|arko|aru)\b|अर्को|अरू/i;
const REFERENCE_PATTERN =
  /\b(it|its|that|this|these|those|they|them|there|first|second|third|yo|tyo)\b|यो|त्यो|यस|त्यस/i;

export type FollowUp =
  /** The question is about the listings that were just cited. */
  | { kind: 'aboutCited' }
  | { kind: 'search'; filters: SearchFilters; titleWords: string[]; excludedIds: string[] };

/** Later questions refine earlier ones, until one names another category or place. */
function mergeQuestions(questions: string[]): SearchFilters {
  return questions.reduce<SearchFilters>((merged, question) => {
    const {
      unplacedWords: _words,
      hasForeignCurrency: _currency,
      ...filters
    } = parseSearchText(question);
    if (filters.region && merged.region && filters.region !== merged.region)
      return { category: merged.category, ...filters };
    if (filters.category && merged.category && filters.category !== merged.category)
      return { region: merged.region, ...filters };
    return REFERENCE_PATTERN.test(question) && !filters.category && !filters.region
      ? merged
      : { ...merged, ...filters };
  }, {});
}

/** Decides what to retrieve for the last of `questions`, given what the previous answer cited. */
export function resolveFollowUp(questions: string[], cited: Listing[]): FollowUp {
  const question = questions.at(-1) ?? '';
  const parsed = parseSearchText(question);
  const filters = mergeQuestions(questions);
  const [subject] = cited;
  const changesSubject =
    parsed.region !== undefined || (parsed.category ?? subject?.category) !== subject?.category;

  if (subject && !changesSubject) {
    const comparisons = COMPARATIVES.filter(([pattern]) => pattern.test(question)).map(
      ([, getFilters]) => getFilters(subject),
    );
    if (comparisons.length > 0 || ALTERNATIVE_PATTERN.test(question)) {
      // Another trek may be anywhere, but another hotel or tour must be in the same town.
      const region = subject.category === 'trek' && filters.routeId ? undefined : filters.region;
      const widened = { ...filters, category: subject.category, region, routeId: undefined };
      const excludedIds = comparisons.length > 0 ? [subject.id] : cited.map(({ id }) => id);
      return {
        kind: 'search',
        filters: Object.assign(widened, ...comparisons),
        titleWords: [],
        excludedIds,
      };
    }
    const setsLimit = [
      parsed.category,
      parsed.maxPricePaisa,
      parsed.maxDays,
      parsed.difficulty,
      parsed.month,
    ].some(Boolean);
    if (REFERENCE_PATTERN.test(question) || !setsLimit) return { kind: 'aboutCited' };
  }
  // "Does the EBC trek include flights?" and "How long is it?" ask about the route; they do not filter it.
  const asksAboutRoute = parsed.routeId !== undefined && parsed.maxPricePaisa === undefined;
  return {
    kind: 'search',
    filters: asksAboutRoute ? { routeId: parsed.routeId } : filters,
    titleWords: parsed.unplacedWords,
    excludedIds: [],
  };
}
