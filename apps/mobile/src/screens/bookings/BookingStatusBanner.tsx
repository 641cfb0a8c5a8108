import { getLatestEntry, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner } from '../../components';
import { STATUS_STYLES } from './StatusPill';

interface BookingStatusBannerProps {
  booking: Booking;
  isTraveller: boolean;
}

/** Says where the booking stands and what happens next. */
export function BookingStatusBanner({ booking, isTraveller }: BookingStatusBannerProps): ReactNode {
  const { status, holdExpiresAt, answerBy, payBy, startDate } = booking;
  const style = STATUS_STYLES[status];
  if (status === 'cancelled' || status === 'expired') {
    const { event } = getLatestEntry(booking);
    return (
      <Banner
        {...style}
        title={t(`bookingEvent.${event}`)}
        message={booking.reason ?? t('bookings.seatsReleased')}
      />
    );
  }
  const side = isTraveller ? 'traveller' : 'operator';
  return (
    <Banner
      {...style}
      message={t(`bookings.next.${side}.${status}`, { holdExpiresAt, answerBy, payBy, startDate })}
    />
  );
}
