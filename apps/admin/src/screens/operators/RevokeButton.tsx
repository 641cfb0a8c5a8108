import type { ActionOutput, Operator } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ReasonField } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormButton';
import { TaskButton } from '../../components/forms/TaskButton';
import { useServices } from '../../services';

/** The form opens only once the admin can be shown what the rejection would cancel. */
export function RevokeButton({ operator }: { operator: Operator }): ReactNode {
  const { id: operatorId, businessName } = operator;
  const { client } = useServices();
  const [preview, setPreview] = useState<ActionOutput<'staff.previewRevocation'> | null>(null);
  return (
    <>
      <TaskButton
        variant="danger"
        task={() => client.callAction('staff.previewRevocation', { operatorId }).then(setPreview)}
      >
        {t('forms.revokeOperator.label')}
      </TaskButton>
      {preview && (
        <FormDialog
          variant="danger"
          wording="revokeOperator"
          values={{ businessName, count: preview.bookingCount, refundPaisa: preview.refundPaisa }}
          action="staff.revokeOperator"
          input={{ operatorId, reason: '' }}
          onClose={() => setPreview(null)}
        >
          <ReasonField />
        </FormDialog>
      )}
    </>
  );
}
