import { ActionError, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button } from '../../components';
import type { Resource } from '../../data/resource';
import { useTask } from '../../data/useTask';
import { checkPayment, usePayingBookingId, useUncheckedPaymentIds } from './payBooking';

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
  const checkTask = useTask(async () => {
    if (!(await checkPayment(bookingId, paymentId))) throw new ActionError('unreachable');
  });
  return (
    <Banner
      tone="blue"
      icon="sync-circle"
      title={t('bookings.uncheckedTitle')}
      message={t('bookings.uncheckedMessage')}
    >
      <Button
        isCompact
        variant="neutral"
        label={t('bookings.checkAgain')}
        isBusy={checkTask.isRunning}
        onPress={checkTask.run}
      />
    </Banner>
  );
}
