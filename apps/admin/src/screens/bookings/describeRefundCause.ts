import type { Refund } from '@goreto/core';
import { t } from 'i18next';

export function describeRefundCause({ cause }: Refund): string {
  return cause === 'not_owed' ? t('bookings.notOwed') : t(`bookingEvent.${cause}`);
}
