export const BOOKING_ERROR_CODES = [
  'departure_required',
  'travellers_out_of_range',
  'listing_unavailable',
  'sales_closed',
  'sold_out',
  'price_changed',
  'deposit_changed',
  'own_listing',
  'hold_exists',
  'too_many_holds',
  'too_many_lapsed_holds',
  'status_conflict',
] as const;
