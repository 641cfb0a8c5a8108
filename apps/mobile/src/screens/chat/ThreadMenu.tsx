import type { Thread } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button, IconButton, Sheet } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';

export function ThreadMenu({ thread: { id: threadId, blockedBy } }: { thread: Thread }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasBlocked = blockedBy.includes(useUser().id);
  const blockTask = useTask(() => {
    setIsOpen(false);
    return callAction('account.setThreadBlocked', { threadId, isBlocked: !hasBlocked });
  });

  async function reportThread(reason: string): Promise<void> {
    await callAction('account.reportThread', { threadId, reason });
    setIsOpen(false);
    showToast(t('common.reportSent'));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('chat.options')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('chat.options')} onClose={() => setIsOpen(false)}>
          <Button
            variant="neutral"
            icon="ban"
            label={t(hasBlocked ? 'chat.unblock' : 'chat.block')}
            onPress={blockTask.run}
          />
          <ReasonButton
            icon="flag-outline"
            label={t('chat.report')}
            sheet={{
              title: t('chat.report'),
              message: t('chat.reportMessage'),
              submitLabel: t('common.sendReport'),
              onSubmit: reportThread,
            }}
          />
        </Sheet>
      )}
    </>
  );
}
