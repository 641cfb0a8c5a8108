import type { KycStatus } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../components/base/Pill';

const KYC_TONES: Record<KycStatus, Tone> = { pending: 'amber', verified: 'green', rejected: 'red' };

export function KycPill({ status }: { status: KycStatus }): ReactNode {
  return <Pill tone={KYC_TONES[status]}>{t(`kycStatus.${status}`)}</Pill>;
}
