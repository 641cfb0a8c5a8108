import { addCalendarDays, formatPhone, type Booking } from '@goreto/core';
import { t } from 'i18next';
import { formatAltitude, formatDay } from '../../i18n/format';

/** The text that "Share my trip" sends to family. */
export function describeTrip({ trip, startDate, endDate, reference }: Booking): string {
  const routeLines = trip.route.map(
    ({ place, sleepAltitudeM }, index) =>
      `${formatDay(addCalendarDays(startDate, index))}: ${place} (${formatAltitude(sleepAltitudeM)})`,
  );
  return [
    t('tripPack.shareIntro', { title: trip.title, startDate, endDate }),
    ...routeLines,
    t('tripPack.shareContact', {
      name: trip.operatorName,
      phone: formatPhone(trip.operatorPhone),
      reference,
    }),
  ].join('\n');
}
