import type { Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '../../components';

function describeVerification({ kycStatus, submission, rejectReason }: Operator): BannerProps {
  const context = kycStatus === 'verified' ? 'change' : undefined;
  if (submission) {
    return {
      tone: 'orange',
      icon: 'hourglass',
      title: t('verification.pendingTitle', { context }),
      message: t('verification.pendingMessage', { context }),
    };
  }
  if (rejectReason) {
    return {
      tone: 'red',
      icon: 'close-circle',
      title: t('verification.rejectedTitle', { context }),
      message: rejectReason,
    };
  }
  return {
    tone: 'green',
    icon: 'shield-checkmark',
    title: t('verification.verifiedTitle'),
    message: t('verification.verifiedMessage'),
  };
}

export function VerificationBanner({
  operator,
  children,
}: {
  operator: Operator;
  children?: ReactNode;
}): ReactNode {
  return <Banner {...describeVerification(operator)}>{children}</Banner>;
}
