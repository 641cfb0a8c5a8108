import type { RegionId } from '@goreto/core';
import type { ListingFacts, Templates } from './types';
import { writeAnswer } from './writeAnswer';

/** Descriptions that the grammar cannot place and a real model could. */
const SEARCH_HINTS: [pattern: RegExp, filters: object][] = [
  [/(highest|tallest) (mountain|peak)|sherpa|top of the world/i, { region: 'everest' }],
  [/elephant|crocodile|tharu/i, { region: 'chitwan' }],
  [/desert|forbidden kingdom|monsoon|rain shadow/i, { region: 'mustang' }],
  [/fishtail|gurung/i, { region: 'annapurna' }],
  [/capital/i, { region: 'kathmandu' }],
  [/tea (garden|estate)/i, { region: 'ilam' }],
  [
    /grand(mother|father|parents)|elderly|unfit|toddler|bad knee/i,
    { category: 'trek', difficulty: 'easy' },
  ],
  [/adrenaline|thrill/i, { category: 'activity' }],
  [/honeymoon|luxury|sleep/i, { category: 'hotel' }],
  [/shoestring|broke|student/i, { maxPriceNpr: 15_000 }],
];

function writeSearchFilters({ text }: { text: string }): object {
  const hints = SEARCH_HINTS.filter(([pattern]) => pattern.test(text)).map(
    ([, filters]) => filters,
  );
  return Object.assign(
    {
      category: null,
      region: null,
      difficulty: null,
      maxPriceNpr: null,
      minDays: null,
      maxDays: null,
    },
    ...hints,
  );
}

function writeTripWording(
  data: {
    region: RegionId;
    dayCount: number;
    highlights: (ListingFacts & { dayNo: number })[];
  },
  templates: Templates,
): object {
  return {
    title: templates.writeTripTitle(data.region, data.dayCount),
    notes: data.highlights.map(({ dayNo, excerpt }) => ({
      dayNo,
      text: /^.*?\./.exec(excerpt)?.[0] ?? '',
    })),
  };
}

function writeTrekSummary(
  { treks: [best, second] }: { treks: [ListingFacts, ...ListingFacts[]] },
  templates: Templates,
): object {
  const opening = templates.recommendListing(best);
  return { summary: second ? `${opening} ${templates.suggestAlternatives([second])}` : opening };
}

/** By the name of the reply's schema. */
export const REPLY_WRITERS = {
  search_filters: writeSearchFilters,
  assistant_answer: writeAnswer,
  trip_wording: writeTripWording,
  trek_summary: writeTrekSummary,
};
