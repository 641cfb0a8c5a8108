import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TaskButton } from '../../components/forms/TaskButton';
import { useServices } from '../../services';
import { WelcomeLayout } from './WelcomeLayout';

export function RefusedScreen(): ReactNode {
  const { client } = useServices();
  return (
    <WelcomeLayout title={t('account.refusedTitle')}>
      <p className="text-muted">{t('account.refusedMessage')}</p>
      <TaskButton variant="primary" task={client.accounts.signOut}>
        {t('account.switchAccount')}
      </TaskButton>
    </WelcomeLayout>
  );
}
