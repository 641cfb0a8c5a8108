import { formatPhone, type BusinessDetails } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, IconFact } from '../../components';

export function BusinessFacts({
  title,
  details,
}: {
  title: string;
  details: BusinessDetails;
}): ReactNode {
  return (
    <Card title={title}>
      <IconFact icon="storefront" label={t('business.businessName')} value={details.businessName} />
      <IconFact
        icon="document-text"
        tone="blue"
        label={t('business.registrationNo')}
        value={details.registrationNo}
      />
      <IconFact
        icon="call"
        tone="orange"
        label={t('business.phone')}
        value={formatPhone(details.phone)}
      />
      <IconFact
        icon="wallet"
        tone="purple"
        label={t('business.payoutAccount')}
        value={details.payoutAccount}
      />
      {details.pan !== '' && (
        <IconFact icon="receipt" tone="grey" label={t('business.pan')} value={details.pan} />
      )}
    </Card>
  );
}
