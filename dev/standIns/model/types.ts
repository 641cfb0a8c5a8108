import type { describeListing } from '@goreto/backend/planning/describeListing';
import type { RegionId } from '@goreto/core';

export type ListingFacts = ReturnType<typeof describeListing>;
export type AnswerFacts = ListingFacts & { nextDepartures: string[] };

/** The sentences of the stand-in's replies, in one language. */
export interface Templates {
  yes: string;
  notIncluded: string;
  describeInclusions(listing: ListingFacts): string;
  describeSeason(listing: ListingFacts): string;
  describeDates(listing: AnswerFacts): string;
  describeAscent(listing: ListingFacts, maxAltitudeM: number): string;
  describePrice(listing: ListingFacts): string;
  describeRating(listing: ListingFacts): string;
  recommendListing(listing: ListingFacts): string;
  suggestAlternatives(listings: ListingFacts[]): string;
  writeTripTitle(region: RegionId, dayCount: number): string;
}
