import { formatNumber } from '@goreto/core';
import type { ListingFacts } from './types';

export const formatPrice = ({ priceNpr }: ListingFacts): string => `NPR ${formatNumber(priceNpr)}`;

export const formatTitleWithPrice = (listing: ListingFacts): string =>
  `${listing.title} (${formatPrice(listing)})`;
