import { ANSWER_HOURS, HOLD_MINUTES } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Bullet, Card } from '../../components';

export function BookingTermsCard({ isPaidInFull }: { isPaidInFull: boolean }): ReactNode {
  return (
    <Card title={t('bookingForm.terms.title')} icon="shield-checkmark">
      <Bullet
        icon="wallet-outline"
        text={t('bookingForm.terms.wallet', { minutes: HOLD_MINUTES })}
      />
      <Bullet
        icon="checkmark-done-outline"
        text={t('bookingForm.terms.answer', { hours: ANSWER_HOURS })}
      />
      <Bullet
        icon="close-circle-outline"
        text={t(isPaidInFull ? 'bookingForm.terms.cancelPaidInFull' : 'bookingForm.terms.cancel')}
      />
      {!isPaidInFull && <Bullet icon="alarm-outline" text={t('bookingForm.terms.balance')} />}
    </Card>
  );
}
