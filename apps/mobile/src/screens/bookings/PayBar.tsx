import { getAmountDue, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Column, StickyBar, Text } from '../../components';
import { useNow } from '../../data/useNow';
import { formatMoney } from '../../i18n/format';
import { payBooking, usePayingBookingId } from './payBooking';

export function PayBar({ booking }: { booking: Booking }): ReactNode {
  const isPaying = usePayingBookingId() === booking.id;
  const amountDue = getAmountDue(booking, useNow());
  if (!amountDue) return null;
  return (
    <StickyBar>
      <Column accessible>
        <Text variant="section">{formatMoney(amountDue.amountPaisa)}</Text>
        <Text variant="caption">{t('bookings.toPay')}</Text>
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
