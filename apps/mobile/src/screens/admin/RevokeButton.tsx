import type { ActionOutput } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components';
import { ReasonSheet } from '../../components/forms';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';

/** Rejects a verified operator, after showing how many bookings that cancels. */
export function RevokeButton({ operatorId }: { operatorId: string }): ReactNode {
  const [preview, setPreview] = useState<ActionOutput<'staff.previewRevocation'> | null>(null);
  const previewTask = useTask(async () =>
    setPreview(await callAction('staff.previewRevocation', { operatorId })),
  );
  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('admin.revoke')}
        isBusy={previewTask.isRunning}
        onPress={previewTask.run}
      />
      {preview && (
        <ReasonSheet
          title={t('admin.revoke')}
          message={t('admin.revokeMessage', preview)}
          submitLabel={t('admin.revokeSubmit')}
          onSubmit={(reason) => callAction('staff.revokeOperator', { operatorId, reason })}
          onClose={() => setPreview(null)}
        />
      )}
    </>
  );
}
