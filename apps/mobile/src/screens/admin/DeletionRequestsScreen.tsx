import type { DeletionRequest } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Card, FactRow, RecordList } from '../../components';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { formatInstant } from '../../i18n/format';
import { TabPage } from '../../navigation/TabPage';
import { askConfirmation } from '../../stores/dialog';
import { useDeletionRequests } from './queues';
import { useUserName } from './useUserName';

function RequestCard({
  request: { id: userId, requestedAt, eraseAt },
}: {
  request: DeletionRequest;
}): ReactNode {
  const userName = useUserName(userId);
  const completeTask = useTask(async () => {
    const isConfirmed = await askConfirmation({
      title: t('admin.eraseTitle'),
      message: t('admin.eraseMessage'),
      confirmLabel: t('admin.eraseNow'),
      isDestructive: true,
    });
    if (isConfirmed) await callAction('staff.completeDeletion', { userId });
  });
  return (
    <Card isCompact title={userName ?? userId} icon="person" gap="sm">
      <FactRow label={t('admin.requestedOn')} value={formatInstant(requestedAt)} />
      <FactRow label={t('admin.erasedBy')} value={formatInstant(eraseAt)} color="warning" />
      <Button
        isCompact
        variant="dangerOutline"
        label={t('admin.markDone')}
        isBusy={completeTask.isRunning}
        onPress={completeTask.run}
      />
    </Card>
  );
}

export function DeletionRequestsScreen(): ReactNode {
  return (
    <TabPage title={t('admin.deletionsTitle')}>
      <RecordList
        resource={useDeletionRequests()}
        renderItem={(request) => <RequestCard key={request.id} request={request} />}
        empty={{ icon: 'trash', title: t('admin.allClear'), message: t('admin.deletionsEmpty') }}
      />
    </TabPage>
  );
}
