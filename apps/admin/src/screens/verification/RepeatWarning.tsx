import type { Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Banner } from '../../components/feedback/Banner';
import { useServerQuery } from '../../data/useServerQuery';

export function RepeatWarning({ operator }: { operator: Operator }): ReactNode {
  const { data, error, retry } = useServerQuery(
    ['repeats', operator.id, operator.registrationKeys],
    (client) => client.operators.fetchRepeats(operator),
  );
  if (data?.length) {
    const names = data.map(({ businessName }) => businessName).join(', ');
    return <Banner tone="red">{t('verification.repeatedNumber', { names })}</Banner>;
  }
  // No banner would read as "no repeat".
  return (
    error && (
      <Banner tone="amber" action={<Button onClick={retry}>{t('common.retry')}</Button>}>
        {t('verification.repeatCheckFailed')}
      </Banner>
    )
  );
}
