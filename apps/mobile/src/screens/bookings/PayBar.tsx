import { getAmountDue, SECOND_MS, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Column, StickyBar, Text } from '../../components';
import { useNow } from '../../data/useNow';
import { formatMoney } from '../../i18n/format';
import { payBooking, usePayingBookingId } from './payBooking';

/** `29:59` */
function formatCountdown(remainingMs: number): string {
  return new Date(remainingMs).toISOString().slice(14, 19);
}

export function PayBar({ booking }: { booking: Booking }): ReactNode {
  const isPaying = usePayingBookingId() === booking.id;
  const isHold = booking.status === 'pending_payment';
  const now = useNow(isHold ? SECOND_MS : undefined);
  const amountDue = getAmountDue(booking, now);
  if (!amountDue) return null;
  return (
    <StickyBar>
      <Column accessible>
        <Text variant="section">{formatMoney(amountDue.amountPaisa)}</Text>
        <Text variant="caption" color={isHold ? 'warning' : 'secondary'}>
          {isHold
            ? t('bookings.holdLeft', { time: formatCountdown(booking.holdExpiresAt - now) })
            : t('bookings.toPay')}
        </Text>
      </Column>
      <Button
        grow
        icon="wallet"
        label={t(`bookings.pay.${amountDue.kind}`)}
        isBusy={isPaying}
        onPress={() => void payBooking(booking.id)}
      />
    </StickyBar>
  );
}
