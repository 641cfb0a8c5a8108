import { INCLUSION_KINDS } from '@goreto/core';
import type { AnswerFacts, Templates } from './types';

function answerInclusion(question: string, listing: AnswerFacts, templates: Templates): string {
  const askedKind = question.includes('परमिट')
    ? 'permits'
    : INCLUSION_KINDS.find((kind) => question.includes(kind.replace(/s$/, '')));
  const summary = templates.describeInclusions(listing);
  if (!askedKind) return summary;
  return `${listing.includes.includes(askedKind) ? templates.yes : templates.notIncluded} ${summary}`;
}

/** Null unless `question` asks for a fact that `listing` has. */
function findFact(question: string, listing: AnswerFacts, templates: Templates): string | null {
  const { bestMonths, nextDepartures, maxAltitudeM } = listing;
  if (/includ|come with|cover|समावेश/.test(question))
    return answerInclusion(question, listing, templates);
  if (/best (time|month)|season|कहिले जाने/.test(question) && bestMonths.length > 0)
    return templates.describeSeason(listing);
  if (/when|depart|dates?\b|कहिले/.test(question) && nextDepartures.length > 0)
    return templates.describeDates(listing);
  if (/how (high|hard)|altitude|safe|उचाइ/.test(question) && maxAltitudeM !== null)
    return templates.describeAscent(listing, maxAltitudeM);
  if (/how (much|long)|price|cost|मूल्य/.test(question)) return templates.describePrice(listing);
  return /rating|review|समीक्षा/.test(question) ? templates.describeRating(listing) : null;
}

export function writeAnswer(
  data: { question: string; listings: [AnswerFacts, ...AnswerFacts[]] },
  templates: Templates,
): object {
  const [best, ...others] = data.listings;
  const fact = findFact(data.question.toLowerCase(), best, templates);
  if (fact) return { answer: fact, listingIds: [best.id] };

  const alternatives = others.slice(0, 2);
  const sentences = [
    templates.recommendListing(best),
    alternatives.length > 0 && templates.suggestAlternatives(alternatives),
  ];
  return {
    answer: sentences.filter(Boolean).join(' '),
    listingIds: [best, ...alternatives].map(({ id }) => id),
  };
}
