import type { Booking } from '@goreto/core';
import { t } from 'i18next';

/** Erasing an account empties the name on its bookings. */
export function getTravellerName({ travellerName }: Booking): string {
  return travellerName || t('bookings.erasedTraveller');
}
