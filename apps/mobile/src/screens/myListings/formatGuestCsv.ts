import { formatCsv, type Booking } from '@goreto/core';
import { t } from 'i18next';

/** One row per traveller, blank where a name has not been given yet. */
export function formatGuestCsv(bookings: Booking[]): string {
  const headings = [
    t('account.name'),
    t('guests.nationality'),
    t('bookings.detailTitle'),
    t('myDepartures.bookedBy'),
    t('bookingForm.phone'),
    t('myDepartures.statusHeading'),
  ];
  const rows = bookings.flatMap(
    ({ travellers, guests, reference, travellerName, contactPhone, status }) =>
      Array.from({ length: travellers }, (_, index) => [
        guests[index]?.name ?? '',
        guests[index]?.nationality ?? '',
        reference,
        travellerName,
        contactPhone,
        t(`bookingStatus.${status}`),
      ]),
  );
  return formatCsv([headings, ...rows]);
}
