export const SORT_ORDERS = {
  rating: { field: 'ratingAvg', direction: 'desc' },
  priceLow: { field: 'pricePaisa', direction: 'asc' },
  priceHigh: { field: 'pricePaisa', direction: 'desc' },
  newest: { field: 'publishedAt', direction: 'desc' },
} as const;

export type SortOrder = keyof typeof SORT_ORDERS;
