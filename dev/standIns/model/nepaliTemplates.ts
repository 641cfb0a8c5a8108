import {
  formatDate,
  formatMonthName,
  formatNumber,
  formatShortMonthName,
  MONTHS,
} from '@goreto/core';
import { sharedCatalogue } from '@goreto/core/locales/ne';
import { formatPrice, formatTitleWithPrice } from './formatPrice';
import type { Templates } from './types';

function translateMonths(englishNames: string[]): string[] {
  return MONTHS.filter((month) => englishNames.includes(formatShortMonthName(month))).map((month) =>
    formatMonthName(month, 'ne'),
  );
}

export const NEPALI_TEMPLATES: Templates = {
  yes: 'हुन्छ।',
  notIncluded: 'त्यो समावेश छैन।',
  describeInclusions: ({ title, includes }) =>
    `${title} मा ${includes.map((kind) => sharedCatalogue.inclusion[kind]).join(', ')} समावेश छन्।`,
  describeSeason: ({ title, bestMonths }) =>
    `${title} का लागि ${translateMonths(bestMonths).join(', ')} उत्तम महिना हुन्।`,
  describeDates: ({ title, nextDepartures }) =>
    `${title} अब ${nextDepartures.map((date) => formatDate(date, 'ne')).join(', ')} मा सुरु हुन्छ।`,
  describeAscent: ({ title }, maxAltitudeM) =>
    `${title} मा ${formatNumber(maxAltitudeM)} मिटरसम्म पुगिन्छ।`,
  describePrice: (listing) => `${listing.title} को अन्तिम मूल्य प्रतिव्यक्ति ${formatPrice(listing)} हो।`,
  describeRating: ({ title, rating }) =>
    rating ? `यात्रीले ${title} लाई 5 मा ${rating} दिएका छन्।` : `${title} को समीक्षा अझै छैन।`,
  recommendListing: (listing) =>
    `तपाईंलाई ${listing.title} मिल्छ, जसको मूल्य प्रतिव्यक्ति ${formatPrice(listing)} हो।`,
  suggestAlternatives: (listings) =>
    `${listings.map(formatTitleWithPrice).join(' र ')} पनि हेर्नुहोस्।`,
  writeTripTitle: (region, dayCount) => `${sharedCatalogue.region[region]}मा ${dayCount} दिन`,
};
