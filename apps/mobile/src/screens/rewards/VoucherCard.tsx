import type { Quote, Voucher } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Card, ToggleRow } from '../../components';

interface VoucherCardProps {
  voucher: Voucher;
  quote: Quote | null;
  isApplied: boolean;
  onChange(isApplied: boolean): void;
}

/** On the booking form: the voucher that applies, which can be kept for later. */
export function VoucherCard({ voucher, quote, isApplied, onChange }: VoucherCardProps): ReactNode {
  const wastedPaisa = quote && isApplied ? voucher.discountPaisa - quote.discountPaisa : 0;
  return (
    <Card isCompact>
      <ToggleRow
        label={t('rewards.useVoucher', { discountPaisa: voucher.discountPaisa })}
        isOn={isApplied}
        onChange={onChange}
      />
      {wastedPaisa > 0 && (
        <Banner tone="orange" icon="gift" message={t('rewards.wasted', { wastedPaisa })} />
      )}
    </Card>
  );
}
