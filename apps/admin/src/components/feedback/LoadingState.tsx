import { t } from 'i18next';
import type { ReactNode } from 'react';

export function Spinner(): ReactNode {
  return (
    <span className="size-4 rounded-full border-2 border-current border-t-transparent motion-safe:animate-spin" />
  );
}

export function LoadingState(): ReactNode {
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex items-center justify-center gap-2.5 py-14 text-muted"
    >
      <Spinner />
      {t('common.loading')}
    </div>
  );
}
