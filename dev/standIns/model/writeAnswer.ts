import type { describeListing } from '@goreto/backend/planning/describeListing';
import { formatDate, formatNumber, INCLUSION_KINDS } from '@goreto/core';
import { createRandom } from '../../sample/random';

export type ListingFacts = ReturnType<typeof describeListing>;
type AnswerFacts = ListingFacts & { nextDepartures: string[] };

const formatList = (items: string[]): string => new Intl.ListFormat('en-GB').format(items);
export const formatPrice = ({ priceNpr }: ListingFacts): string => `NPR ${formatNumber(priceNpr)}`;

function describeInclusions({ title, includes }: AnswerFacts, question: string): string {
  const askedKind = INCLUSION_KINDS.find((kind) => question.includes(kind.replace(/s$/, '')));
  const summary = `${title} includes ${formatList(includes)}.`;
  if (!askedKind) return summary;
  return includes.includes(askedKind) ? `Yes. ${summary}` : `No, that is not included. ${summary}`;
}

/** Each kind of factual question, and the sentence that answers it, if the listing has the fact. */
const TOPICS: [
  pattern: RegExp,
  describe: (listing: AnswerFacts, question: string) => string | false,
][] = [
  [/includ|come with|cover/, describeInclusions],
  [
    /best (time|month)|season/,
    ({ title, bestMonths }) =>
      bestMonths.length > 0 && `${title} is at its best in ${formatList(bestMonths)}.`,
  ],
  [
    /when|depart|dates?\b/,
    ({ title, nextDepartures }) =>
      nextDepartures.length > 0 &&
      `${title} next starts on ${formatList(nextDepartures.map((date) => formatDate(date)))}.`,
  ],
  [
    /how (high|hard)|altitude|safe/,
    ({ title, difficulty, maxAltitudeM, ascentRisk }) =>
      maxAltitudeM !== null &&
      `${title} is graded ${difficulty} and reaches ${formatNumber(maxAltitudeM)} m, with a ${ascentRisk} ascent risk.`,
  ],
  [
    /how (much|long)|price|cost/,
    (listing) =>
      `${listing.title} is a ${listing.length} ${listing.category} at ${formatPrice(listing)} per person, with nothing added at checkout.`,
  ],
  [
    /rating|review/,
    ({ title, rating }) =>
      rating ? `Travellers rate ${title} ${rating} out of 5.` : `${title} has no reviews yet.`,
  ],
];

export function writeAnswer(data: {
  question: string;
  listings: [AnswerFacts, ...AnswerFacts[]];
}): object {
  const question = data.question.toLowerCase();
  const [best, ...others] = data.listings;
  const fact = TOPICS.map(
    ([pattern, describe]) => pattern.test(question) && describe(best, question),
  ).find(Boolean);
  if (fact) return { answer: fact, listingIds: [best.id] };

  const random = createRandom(question);
  const alternatives = others.slice(0, 2);
  const sentences = [
    `${random.pick(['I would start with', 'A good match is', 'Take a look at'])} ${best.title}, a ${best.length} ${best.category} for ${formatPrice(best)} per person.`,
    best.rating && `Travellers rate it ${best.rating} out of 5.`,
    alternatives.length > 0 &&
      `${random.pick(['Also consider', 'You could also try'])} ${formatList(alternatives.map((listing) => `${listing.title} (${formatPrice(listing)})`))}.`,
  ];
  return {
    answer: sentences.filter(Boolean).join(' '),
    listingIds: [best, ...alternatives].map(({ id }) => id),
  };
}
