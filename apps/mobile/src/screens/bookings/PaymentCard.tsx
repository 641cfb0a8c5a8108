import { isLive, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Divider, FactRow } from '../../components';
import { formatMoney } from '../../i18n/format';
import { InvoiceButton } from './InvoiceButton';
import { BalanceDueRow, PriceLines } from './QuoteCard';

export function PaymentCard({ booking }: { booking: Booking }): ReactNode {
  const unpaidPaisa = isLive(booking) ? booking.totalPaisa - booking.paidPaisa : 0;
  return (
    <Card title={t('price.payments')} icon="wallet" gap="sm">
      <PriceLines {...booking} />
      <Divider />
      <FactRow
        label={t('price.paid')}
        value={formatMoney(booking.paidPaisa + booking.refundedPaisa)}
        color="primary"
      />
      {booking.refundedPaisa > 0 && (
        <FactRow label={t('price.refund')} value={formatMoney(booking.refundedPaisa)} />
      )}
      {unpaidPaisa > 0 && (
        <FactRow label={t('price.stillToPay')} value={formatMoney(unpaidPaisa)} />
      )}
      {unpaidPaisa > 0 && booking.balancePaisa > 0 && (
        <BalanceDueRow date={booking.balanceDueDate} />
      )}
      {booking.invoices.map((invoice) => (
        <InvoiceButton key={invoice.id} invoice={invoice} />
      ))}
    </Card>
  );
}
