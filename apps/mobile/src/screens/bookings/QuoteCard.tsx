import { DEPOSIT_PERCENT, type Booking, type NepalDate, type Quote } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Divider, FactRow, Text } from '../../components';
import { formatBikramSambat, formatMoney, formatWeekday } from '../../i18n/format';

type PriceLinesProps = Pick<Booking, 'pricePaisa' | 'travellers' | 'discountPaisa' | 'totalPaisa'>;

export function PriceLines({
  pricePaisa,
  travellers,
  discountPaisa,
  totalPaisa,
}: PriceLinesProps): ReactNode {
  return (
    <>
      <FactRow
        label={t('price.unitLine', { pricePaisa, travellers })}
        value={formatMoney(pricePaisa * travellers)}
      />
      {discountPaisa > 0 && (
        <FactRow label={t('price.reward')} value={formatMoney(-discountPaisa)} color="primary" />
      )}
      <FactRow isTotal label={t('price.total')} value={formatMoney(totalPaisa)} />
    </>
  );
}

export function BalanceDueRow({ date }: { date: NepalDate }): ReactNode {
  return (
    <FactRow
      label={t('price.balanceDue')}
      value={formatWeekday(date)}
      note={formatBikramSambat(date)}
    />
  );
}

interface QuoteCardProps extends Pick<Booking, 'pricePaisa' | 'travellers'> {
  quote: Quote;
}

export function QuoteCard({ quote, pricePaisa, travellers }: QuoteCardProps): ReactNode {
  const isPaidInFull = quote.balancePaisa === 0;
  return (
    <Card title={t('price.title')} icon="receipt" gap="sm">
      <PriceLines {...quote} pricePaisa={pricePaisa} travellers={travellers} />
      <Divider />
      <FactRow
        isTotal
        color="primary"
        label={t('price.depositNow', { percent: isPaidInFull ? 100 : DEPOSIT_PERCENT })}
        value={formatMoney(quote.depositPaisa)}
      />
      <FactRow label={t('price.balance')} value={formatMoney(quote.balancePaisa)} />
      {isPaidInFull ? (
        <Text variant="caption">{t('price.shortNotice')}</Text>
      ) : (
        <BalanceDueRow date={quote.balanceDueDate} />
      )}
    </Card>
  );
}
