import type { Booking, Refund, RefundState } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Pill, ResourceFallback, SplitRow, Text } from '../../components';
import { useLiveQuery } from '../../data/useLiveQuery';
import { formatMoney } from '../../i18n/format';
import type { Tone } from '../../theme';

const MAX_REFUND_COUNT = 100;
const STATE_TONES: Record<RefundState, Tone> = {
  pending: 'orange',
  done: 'green',
  needs_person: 'blue',
};

export function RefundsCard({ booking }: { booking: Booking }): ReactNode {
  const filter = { bookingId: booking.id, travellerId: booking.travellerId };
  const refunds = useLiveQuery<Refund[]>(['refunds', booking.id], (client, observer) =>
    client.bookings.watchRefunds(filter, MAX_REFUND_COUNT, observer),
  );
  return (
    <Card title={t('bookings.refunds')} icon="arrow-undo">
      {!refunds.data && <ResourceFallback resource={refunds} placeholderRowCount={1} />}
      {refunds.data?.map(({ id, amountPaisa, cause, state }) => (
        <SplitRow
          accessible
          key={id}
          accessory={<Pill tone={STATE_TONES[state]} label={t(`refundState.${state}`)} />}
        >
          <Text variant="strong">{formatMoney(amountPaisa)}</Text>
          <Text variant="caption">
            {cause === 'not_owed' ? t('bookings.notOwed') : t(`bookingEvent.${cause}`)}
          </Text>
        </SplitRow>
      ))}
    </Card>
  );
}
