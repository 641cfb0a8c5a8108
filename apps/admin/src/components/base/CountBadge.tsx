import { formatNumber } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';

export function CountBadge({ count }: { count: number | undefined }): ReactNode {
  if (!count) return null;
  return (
    <span className="relative min-w-5 rounded-full bg-red px-1.5 text-center text-xs leading-5 font-semibold text-on-solid">
      {formatNumber(count)}
      <span className="sr-only"> {t('common.waiting')}</span>
    </span>
  );
}
