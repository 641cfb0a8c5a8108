import { formatDate, formatNumber } from '@goreto/core';
import { sharedCatalogue } from '@goreto/core/locales/en';
import { formatPrice, formatTitleWithPrice } from './formatPrice';
import type { Templates } from './types';

const formatList = (items: string[]): string => new Intl.ListFormat('en-GB').format(items);

export const ENGLISH_TEMPLATES: Templates = {
  yes: 'Yes.',
  notIncluded: 'No, that is not included.',
  describeInclusions: ({ title, includes }) => `${title} includes ${formatList(includes)}.`,
  describeSeason: ({ title, bestMonths }) =>
    `${title} is at its best in ${formatList(bestMonths)}.`,
  describeDates: ({ title, nextDepartures }) =>
    `${title} next starts on ${formatList(nextDepartures.map((date) => formatDate(date)))}.`,
  describeAscent: ({ title, difficulty, ascentRisk }, maxAltitudeM) =>
    `${title} is graded ${difficulty} and reaches ${formatNumber(maxAltitudeM)} m, with a ${ascentRisk} ascent risk.`,
  describePrice: (listing) =>
    `${listing.title} is a ${listing.length} ${listing.category} at ${formatPrice(listing)} per person, with nothing added at checkout.`,
  describeRating: ({ title, rating }) =>
    rating ? `Travellers rate ${title} ${rating} out of 5.` : `${title} has no reviews yet.`,
  recommendListing: (listing) =>
    `A good match is ${listing.title}, a ${listing.length} ${listing.category} for ${formatPrice(listing)} per person.`,
  suggestAlternatives: (listings) =>
    `Also consider ${formatList(listings.map(formatTitleWithPrice))}.`,
  writeTripTitle: (region, dayCount) => `${dayCount} days in ${sharedCatalogue.region[region]}`,
};
