import type { Payment, PaymentState, Refund, RefundState } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../components/base/Pill';
import { createColumn, createMoneyColumn, createTimeColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { useLiveList } from '../../data/useLiveQuery';
import { describeRefundCause } from './describeRefundCause';

const PAYMENT_TONES: Record<PaymentState, Tone> = {
  initiated: 'amber',
  completed: 'green',
  failed: 'grey',
};
const REFUND_TONES: Record<RefundState, Tone> = {
  pending: 'amber',
  done: 'green',
  needs_person: 'red',
};

export function PaymentTable({ bookingId }: { bookingId: string }): ReactNode {
  const payments = useLiveList<Payment>(bookingId, (client, maxCount, observer) =>
    client.staff.watchPayments({ bookingId }, maxCount, observer),
  );
  return (
    <RecordTable<Payment>
      label={t('bookings.payments')}
      resource={payments}
      empty={t('bookings.noPayments')}
      columns={[
        createTimeColumn(t('fields.started'), ({ createdAt }) => createdAt),
        createColumn(t('fields.kind'), ({ kind }) => t(`bookings.paymentKinds.${kind}`)),
        createColumn(t('fields.walletReference'), ({ providerRef }) => providerRef),
        createColumn(t('fields.status'), ({ state }) => (
          <Pill tone={PAYMENT_TONES[state]}>{t(`bookings.paymentStates.${state}`)}</Pill>
        )),
        createMoneyColumn(t('fields.amount'), ({ amountPaisa }) => amountPaisa),
        createMoneyColumn(t('bookings.received'), ({ receivedPaisa }) => receivedPaisa),
      ]}
    />
  );
}

export function RefundTable({ bookingId }: { bookingId: string }): ReactNode {
  const refunds = useLiveList<Refund>(bookingId, (client, maxCount, observer) =>
    client.bookings.watchRefunds({ bookingId }, maxCount, observer),
  );
  return (
    <RecordTable<Refund>
      label={t('bookings.refunds')}
      resource={refunds}
      empty={t('bookings.noRefunds')}
      columns={[
        createTimeColumn(t('fields.recorded'), ({ createdAt }) => createdAt),
        createColumn(t('fields.cause'), describeRefundCause),
        createColumn(
          t('fields.transferReference'),
          ({ transferReference }) => transferReference ?? t('common.none'),
        ),
        createColumn(t('fields.status'), ({ state }) => (
          <Pill tone={REFUND_TONES[state]}>{t(`refundState.${state}`)}</Pill>
        )),
        createMoneyColumn(t('fields.amount'), ({ amountPaisa }) => amountPaisa),
      ]}
    />
  );
}
