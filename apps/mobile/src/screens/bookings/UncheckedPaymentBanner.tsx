import { ActionError, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { checkPayment, usePayingBookingId, useUncheckedPaymentIds } from './payBooking';
import { PaymentCheckBanner } from './PaymentCheckBanner';

/** The id of the payment whose result the phone has not learned since the wallet closed. */
export function useUncheckedPaymentId({
  data: booking,
  isFromServer,
}: Resource<Booking | null>): string | undefined {
  const paymentIds = useUncheckedPaymentIds();
  const payingBookingId = usePayingBookingId();
  if (!booking || booking.id === payingBookingId) return undefined;
  const paymentId = paymentIds[booking.id];
  const isDecided = isFromServer && booking.openPaymentId !== paymentId;
  return isDecided ? undefined : paymentId;
}

interface UncheckedPaymentBannerProps {
  bookingId: string;
  paymentId: string;
}

export function UncheckedPaymentBanner({
  bookingId,
  paymentId,
}: UncheckedPaymentBannerProps): ReactNode {
  async function checkAgain(): Promise<void> {
    if (!(await checkPayment(bookingId, paymentId))) throw new ActionError('unreachable');
  }
  return (
    <PaymentCheckBanner
      title={t('bookings.uncheckedTitle')}
      message={t('bookings.uncheckedMessage')}
      onCheck={checkAgain}
    />
  );
}
