import type { Booking, BookingStatus } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill, type IconName } from '../../components';
import { useToday } from '../../data/useNow';
import type { Tone } from '../../theme';

export const STATUS_STYLES: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  pending_payment: { tone: 'orange', icon: 'time' },
  deposit_paid: { tone: 'blue', icon: 'hourglass' },
  confirmed: { tone: 'green', icon: 'checkmark-circle' },
  fully_paid: { tone: 'green', icon: 'checkmark-done-circle' },
  completed: { tone: 'purple', icon: 'flag' },
  cancelled: { tone: 'grey', icon: 'close-circle' },
  expired: { tone: 'grey', icon: 'time' },
};

function getStatusLabel({ status, endDate, balancePaisa }: Booking, today: string): string {
  if (status === 'completed' && endDate >= today) return t('bookings.onTheTrail');
  if (status === 'deposit_paid' && balancePaisa === 0) return t('bookings.paidInFull');
  return t(`bookingStatus.${status}`);
}

export function StatusPill({ booking }: { booking: Booking }): ReactNode {
  return (
    <Pill tone={STATUS_STYLES[booking.status].tone} label={getStatusLabel(booking, useToday())} />
  );
}
