import type { Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner } from '../../components';

export function VerificationBanner({ operator }: { operator: Operator }): ReactNode {
  const context = operator.kycStatus === 'verified' ? 'change' : undefined;
  if (operator.submission) {
    return (
      <Banner
        tone="orange"
        icon="hourglass"
        title={t('verification.pendingTitle', { context })}
        message={t('verification.pendingMessage', { context })}
      />
    );
  }
  if (operator.rejectReason) {
    return (
      <Banner
        tone="red"
        icon="close-circle"
        title={t('verification.rejectedTitle', { context })}
        message={operator.rejectReason}
      />
    );
  }
  return (
    <Banner
      tone="green"
      icon="shield-checkmark"
      title={t('verification.verifiedTitle')}
      message={t('verification.verifiedMessage')}
    />
  );
}
