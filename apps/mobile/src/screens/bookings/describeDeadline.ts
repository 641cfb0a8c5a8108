import type { Booking } from '@goreto/core';
import { t } from 'i18next';

/** The deadline that the viewer has to meet, if any. */
export function describeDeadline(booking: Booking, isTraveller: boolean): string | null {
  const { status, deadlineAt } = booking;
  if (!isTraveller)
    return status === 'deposit_paid' ? t('bookings.answerBy', { deadlineAt }) : null;
  if (status === 'pending_payment') return t('bookings.payDepositBy', { deadlineAt });
  return status === 'confirmed' ? t('bookings.payBalanceBy', { deadlineAt }) : null;
}
