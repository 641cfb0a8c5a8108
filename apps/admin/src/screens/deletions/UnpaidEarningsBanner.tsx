import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { getSectionUrl } from '../../navigation/sections';
import { useStatement } from '../operators/useStatement';

/** Erasure deletes the payout account, so staff must pay first. */
export function UnpaidEarningsBanner({ userId }: { userId: string }): ReactNode {
  const { heldPaisa = 0, owedPaisa = 0 } = useStatement(userId).data ?? {};
  const unpaidPaisa = heldPaisa + owedPaisa;
  if (unpaidPaisa <= 0) return null;
  return (
    <Banner tone="red">
      {t('deletions.unpaidEarnings', { unpaidPaisa })}{' '}
      <Link href={getSectionUrl('operators', { id: userId })} className="font-medium underline">
        {t('deletions.openStatement')}
      </Link>
    </Banner>
  );
}
