import type { BookingStatus } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '../../components/base/Pill';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending_payment: 'amber',
  deposit_paid: 'blue',
  confirmed: 'blue',
  fully_paid: 'green',
  completed: 'green',
  cancelled: 'red',
  expired: 'grey',
};

export function StatusPill({ status }: { status: BookingStatus }): ReactNode {
  return <Pill tone={STATUS_TONES[status]}>{t(`bookingStatus.${status}`)}</Pill>;
}
