import { isEventAllowed, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, StickyBar } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useNow } from '../../data/useNow';
import { useTask } from '../../data/useTask';

/** The operator's Confirm and Decline. */
export function AnswerBar({ booking }: { booking: Booking }): ReactNode {
  const bookingId = booking.id;
  const confirmTask = useTask(() => callAction('bookings.confirm', { bookingId }));
  if (!isEventAllowed(booking, 'operator_confirmed', useNow())) return null;
  return (
    <StickyBar>
      <ReasonButton
        grow
        label={t('bookings.decline')}
        sheet={{
          title: t('bookings.declineTitle'),
          message: t('bookings.fullRefundWarning', {
            name: booking.travellerName,
            refundPaisa: booking.paidPaisa,
          }),
          submitLabel: t('bookings.declineAndRefund'),
          onSubmit: (reason) => callAction('bookings.decline', { bookingId, reason }),
        }}
      />
      <Button
        grow
        label={t('bookings.confirm')}
        isBusy={confirmTask.isRunning}
        onPress={confirmTask.run}
      />
    </StickyBar>
  );
}
