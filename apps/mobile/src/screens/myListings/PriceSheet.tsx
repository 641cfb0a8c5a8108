import { listingPriceField, toListingFormValues, type Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Button, Sheet, Text } from '../../components';
import { FormError, useActionForm } from '../../components/forms';
import { callAction } from '../../data/client';
import { showToast } from '../../stores/toast';
import { getListingDraft, saveListingDraft } from '../listingWizard/listingDrafts';
import { PriceField } from '../listingWizard/PriceField';

export function PriceSheet({ listing, onClose }: { listing: Listing; onClose(): void }): ReactNode {
  const listingId = listing.id;
  const values = toListingFormValues(listing);
  const { control, submit, isSubmitting } = useActionForm({
    schema: z.object({ price: listingPriceField }),
    defaultValues: { price: values.price },
    async onSubmit({ price }) {
      const content = { ...values, price };
      const { pricePaisa } = await callAction('catalogue.saveListing', { listingId, content });
      // Saving an unfinished edit later must not restore the old price.
      const draft = getListingDraft(listingId);
      if (draft) saveListingDraft(listingId, { ...draft, price });
      showToast(t('myListings.priceChanged', { pricePaisa }));
      onClose();
    },
  });
  return (
    <Sheet hasInput title={t('myListings.changePrice')} onClose={onClose}>
      <PriceField control={control} name="price" />
      <Text variant="caption">{t('myListings.priceNote')}</Text>
      <FormError control={control} />
      <Button label={t('myListings.savePrice')} isBusy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
