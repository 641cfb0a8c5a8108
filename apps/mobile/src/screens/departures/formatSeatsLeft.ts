import { countSeatsLeft, isStay, type Departure, type Listing } from '@goreto/core';
import { t } from 'i18next';

export function formatSeatsLeft(
  { category }: Pick<Listing, 'category'>,
  departure: Departure,
): string {
  const count = countSeatsLeft(departure);
  if (count === 0) return t('departures.full');
  return t(isStay(category) ? 'departures.bedsLeft' : 'departures.seatsLeft', { count });
}
