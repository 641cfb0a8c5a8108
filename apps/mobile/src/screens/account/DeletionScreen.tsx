import { DAY_MS, DELETION_DELAY_DAYS } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button, Card, Header, Page, ScrollBody, StickyBar, Text } from '../../components';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { askConfirmation } from '../../stores/dialog';
import { useUser } from '../../stores/session';

const SECTION_ICONS = { goes: 'trash', stays: 'archive', bookings: 'ticket' } as const;

async function confirmAndRequest(): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('deletion.confirmTitle'),
    message: t('deletion.timing', { days: DELETION_DELAY_DAYS }),
    confirmLabel: t('deletion.confirm'),
    isDestructive: true,
  });
  if (isConfirmed) await callAction('account.requestDeletion', {});
}

export function DeletionScreen(): ReactNode {
  const { deletionRequestedAt } = useUser();
  const task = useTask(() =>
    deletionRequestedAt ? callAction('account.withdrawDeletion', {}) : confirmAndRequest(),
  );
  return (
    <Page>
      <Header title={t('deletion.title')} />
      <ScrollBody>
        {deletionRequestedAt ? (
          <Banner
            tone="orange"
            icon="hourglass"
            title={t('deletion.requested')}
            message={t('deletion.scheduled', {
              eraseAt: deletionRequestedAt + DELETION_DELAY_DAYS * DAY_MS,
            })}
          />
        ) : (
          <Banner
            tone="blue"
            icon="information-circle"
            message={t('deletion.timing', { days: DELETION_DELAY_DAYS })}
          />
        )}
        {(['goes', 'stays', 'bookings'] as const).map((section) => (
          <Card
            key={section}
            title={t(`deletion.${section}.title`)}
            icon={SECTION_ICONS[section]}
            gap="sm"
          >
            <Text>{t(`deletion.${section}.body`)}</Text>
          </Card>
        ))}
      </ScrollBody>
      <StickyBar>
        <Button
          grow
          variant={deletionRequestedAt ? 'primary' : 'danger'}
          label={t(deletionRequestedAt ? 'deletion.withdraw' : 'deletion.request')}
          isBusy={task.isRunning}
          onPress={task.run}
        />
      </StickyBar>
    </Page>
  );
}
