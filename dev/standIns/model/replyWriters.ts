import type { RegionId } from '@goreto/core';
import { sharedCatalogue } from '@goreto/core/locales/en';
import { formatPrice, writeAnswer, type ListingFacts } from './writeAnswer';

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

function writeTripWording(data: {
  region: RegionId;
  dayCount: number;
  highlights: (ListingFacts & { dayNo: number })[];
}): object {
  return {
    title: `${data.dayCount} days in ${sharedCatalogue.region[data.region]}`,
    notes: data.highlights.map(({ dayNo, excerpt }) => ({
      dayNo,
      text: /^.*?\./.exec(excerpt)?.[0] ?? '',
    })),
  };
}

function writeTrekSummary({
  request,
  treks,
}: {
  request: { month: string; days: number };
  treks: [ListingFacts, ...ListingFacts[]];
}): object {
  const [first, second] = treks;
  const opening = `With ${request.days} days in ${request.month}, ${first.title} suits you best: it is graded ${first.difficulty} and costs ${formatPrice(first)}.`;
  return {
    summary: second
      ? `${opening} ${second.title} is a good ${second.length} alternative.`
      : opening,
  };
}

/** By the name of the reply's schema. */
export const REPLY_WRITERS = {
  search_filters: writeSearchFilters,
  assistant_answer: writeAnswer,
  trip_wording: writeTripWording,
  trek_summary: writeTrekSummary,
};
