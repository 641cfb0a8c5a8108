import { toListingFormValues } from '@goreto/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Header, IconButton, Page, ResourceFallback, ScrollBody } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { confirmDiscard } from '../../navigation/useLeaveWarning';
import { useListing } from '../listings/useListing';
import { clearUploadQueue } from '../uploads/useUploadQueue';
import { getListingDraft, removeListingDraft } from './listingDrafts';
import { ListingWizard } from './ListingWizard';

export function ListingWizardScreen({ route, navigation }: PageProps<'ListingWizard'>): ReactNode {
  const [listingId] = useState(() => route.params?.listingId ?? randomUUID());
  const [draft] = useState(() => getListingDraft(listingId));
  const resource = useListing(route.params?.listingId);
  const values = draft ?? (resource.data ? toListingFormValues(resource.data) : undefined);

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    removeListingDraft(listingId);
    clearUploadQueue(listingId);
    navigation.goBack();
  }

  return (
    <Page>
      <Header
        title={t(resource.data ? 'wizard.editTitle' : 'wizard.newTitle')}
        actions={
          <IconButton
            // On a saved listing, a trash icon would read as deleting the listing.
            icon={resource.data ? 'arrow-undo-outline' : 'trash-outline'}
            label={t('common.discard')}
            onPress={discardDraft}
          />
        }
      />
      {route.params?.listingId && !values ? (
        <ScrollBody>
          <ResourceFallback resource={resource} />
        </ScrollBody>
      ) : (
        <ListingWizard
          listingId={listingId}
          initialValues={values}
          onSaved={() => navigation.popTo('ManageListing', { listingId })}
        />
      )}
    </Page>
  );
}
