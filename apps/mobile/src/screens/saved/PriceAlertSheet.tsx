import { getInputSchema, type Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Sheet } from '../../components';
import { FormError, TextField, useActionForm } from '../../components/forms';
import { callAction } from '../../data/client';
import { showToast } from '../../stores/toast';

export function PriceAlertSheet({
  listing,
  onClose,
}: {
  listing: Listing;
  onClose(): void;
}): ReactNode {
  const { control, submit, isSubmitting } = useActionForm({
    schema: getInputSchema('catalogue.setPriceAlert'),
    defaultValues: { listingId: listing.id, target: '' },
    async onSubmit(values) {
      await callAction('catalogue.setPriceAlert', values);
      showToast(t('alerts.saved'));
      onClose();
    },
  });
  return (
    <Sheet hasInput title={t('alerts.set')} onClose={onClose}>
      <TextField
        autoFocus
        control={control}
        name="target"
        label={t('alerts.targetLabel')}
        hint={t('alerts.targetHint', { pricePaisa: listing.pricePaisa })}
        inputMode="decimal"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={t('alerts.save')} isBusy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
