import {
  checkRoute,
  formatShortMonthName,
  isStay,
  PAISA_PER_RUPEE,
  type Listing,
} from '@goreto/core';
import { removeContactDetails } from './modelText';

const MAX_EXCERPT_LENGTH = 140;

function toExcerpt(text: string): string {
  return removeContactDetails(text).slice(0, MAX_EXCERPT_LENGTH);
}

/** The facts about a listing that the model may see. They name no person or business. */
export function describeListing(listing: Listing) {
  return {
    id: listing.id,
    title: toExcerpt(listing.title),
    category: listing.category,
    region: listing.region,
    priceNpr: listing.pricePaisa / PAISA_PER_RUPEE,
    length: `${listing.days}-${isStay(listing.category) ? 'night' : 'day'}`,
    includes: listing.inclusionKinds,
    alsoIncludes: toExcerpt(listing.inclusions.join('; ')),
    rating: listing.ratingCount > 0 ? Number(listing.ratingAvg.toFixed(1)) : null,
    excerpt: toExcerpt(listing.description),
    difficulty: listing.difficulty,
    maxAltitudeM: listing.maxAltitudeM,
    bestMonths: listing.bestMonths.map((month) => formatShortMonthName(month)),
    ascentRisk: listing.category === 'trek' ? checkRoute(listing.route).risk : null,
  };
}
