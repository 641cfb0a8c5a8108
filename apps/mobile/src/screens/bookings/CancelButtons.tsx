import { applyBookingEvent, isEventAllowed, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useNow } from '../../data/useNow';
import { useTask } from '../../data/useTask';
import { getServices } from '../../services';
import { askConfirmation } from '../../stores/dialog';
import { showToast } from '../../stores/toast';

async function confirmAndCancel(booking: Booking): Promise<void> {
  const { refundPaisa, after } = applyBookingEvent(
    booking,
    'traveller_cancelled',
    getServices().clock.now(),
  );
  const keptPaisa = after.paidPaisa;
  const isConfirmed = await askConfirmation({
    title: t('bookings.cancelTitle'),
    message:
      booking.paidPaisa === 0
        ? t('bookings.cancelUnpaid')
        : t('bookings.cancelPreview', { refundPaisa, keptPaisa }),
    confirmLabel: t('bookings.cancelConfirm'),
    dismissLabel: t('bookings.keep'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await callAction('bookings.cancel', {
    bookingId: booking.id,
    expectedRefundPaisa: refundPaisa,
    expectedKeptPaisa: keptPaisa,
  });
  showToast(t('bookings.cancelled'));
}

export function TravellerCancelButton({ booking }: { booking: Booking }): ReactNode {
  const cancelTask = useTask(() => confirmAndCancel(booking));
  if (!isEventAllowed(booking, 'traveller_cancelled', useNow())) return null;
  return (
    <Button
      variant="dangerOutline"
      label={t('bookings.cancel')}
      isBusy={cancelTask.isRunning}
      onPress={cancelTask.run}
    />
  );
}

export function OperatorCancelButton({ booking }: { booking: Booking }): ReactNode {
  const now = useNow();
  // An unanswered booking is declined instead.
  if (
    !isEventAllowed(booking, 'operator_cancelled', now) ||
    isEventAllowed(booking, 'operator_declined', now)
  )
    return null;
  return (
    <ReasonButton
      label={t('bookings.cancel')}
      sheet={{
        title: t('bookings.cancelTitle'),
        message: t('bookings.fullRefundWarning', {
          name: booking.travellerName,
          refundPaisa: booking.paidPaisa,
        }),
        submitLabel: t('bookings.cancelAndRefund'),
        onSubmit: (reason) =>
          callAction('bookings.cancelAsOperator', { bookingId: booking.id, reason }),
      }}
    />
  );
}
