import { formatDate, type NepalDate } from '@goreto/core';
import { t } from 'i18next';

export function formatDateRange(fromDate: NepalDate, toDate: NepalDate): string {
  return fromDate === toDate ? formatDate(fromDate) : t('common.dateRange', { fromDate, toDate });
}
