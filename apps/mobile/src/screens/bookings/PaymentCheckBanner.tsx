import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button } from '../../components';
import { useTask } from '../../data/useTask';

interface PaymentCheckBannerProps {
  title: string;
  message: string;
  onCheck(): Promise<void>;
}

/** Reports a payment whose result is not known, with a button that asks for it again. */
export function PaymentCheckBanner({
  title,
  message,
  onCheck,
}: PaymentCheckBannerProps): ReactNode {
  const checkTask = useTask(onCheck);
  return (
    <Banner tone="blue" icon="sync-circle" title={title} message={message}>
      <Button
        isCompact
        variant="neutral"
        label={t('bookings.checkAgain')}
        isBusy={checkTask.isRunning}
        onPress={checkTask.run}
      />
    </Banner>
  );
}
