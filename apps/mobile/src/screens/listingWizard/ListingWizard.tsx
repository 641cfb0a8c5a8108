import { getListingFormSchema, type ListingFormValues } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useActionForm, Wizard } from '../../components/forms';
import { callAction, getClient } from '../../data/client';
import { shrinkPhoto } from '../../device/photos';
import { useUploadQueue } from '../uploads/useUploadQueue';
import { BasicsStep } from './BasicsStep';
import { DetailsStep } from './DetailsStep';
import { getDefaultStartTime } from './getDefaultStartTime';
import { removeListingDraft, saveListingDraft } from './listingDrafts';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';

// prettier-ignore
const BLANK_VALUES: Omit<ListingFormValues, 'region'> = {
  category: 'trek', title: '', description: '', routeId: null, placeName: '', lat: '', lon: '',
  altitudeM: '', days: 1, difficulty: 'moderate', maxAltitudeM: '', bestMonths: [],
  route: [{ place: '', sleepAltitudeM: '' }], price: '', startTime: getDefaultStartTime('trek'),
  meetingPoint: '', inclusionKinds: [], inclusions: '', photos: [],
};

async function uploadPhoto(uri: string, onProgress: (fraction: number) => void): Promise<string> {
  const input = {
    full: await shrinkPhoto(uri, 'full'),
    thumbnail: await shrinkPhoto(uri, 'thumbnail'),
  };
  return (await getClient()).uploadFile('catalogue.uploadPhoto', input, onProgress);
}

interface ListingWizardProps {
  listingId: string;
  initialValues: ListingFormValues | undefined;
  onSaved(): void;
}

export function ListingWizard({
  listingId,
  initialValues,
  onSaved,
}: ListingWizardProps): ReactNode {
  const form = useActionForm({
    // The form holds every category's fields, and the schema picks those that apply.
    schema: getListingFormSchema() as z.ZodType as z.ZodType<unknown, ListingFormValues>,
    defaultValues: initialValues ?? BLANK_VALUES,
    onChange: (values) => saveListingDraft(listingId, values),
    async onSubmit(content) {
      await callAction('catalogue.saveListing', { listingId, content });
      removeListingDraft(listingId);
      onSaved();
    },
  });
  const uploadQueue = useUploadQueue({
    name: listingId,
    upload: uploadPhoto,
    onUploaded: (photoId) =>
      form.setValue('photos', [...new Set([...form.getValues('photos'), photoId])]),
  });

  return (
    <Wizard
      form={form}
      submitLabel={t('wizard.save')}
      isSubmitDisabled={uploadQueue.pendingUris.length > 0}
      steps={[
        {
          label: t('wizard.steps.basics'),
          icon: 'trail-sign',
          fields: ['region', 'title', 'description'],
          content: <BasicsStep form={form} />,
        },
        {
          label: t('wizard.steps.details'),
          icon: 'map',
          fields: [
            'days',
            'maxAltitudeM',
            'bestMonths',
            'route',
            'placeName',
            'lat',
            'lon',
            'altitudeM',
          ],
          content: <DetailsStep control={form.control} />,
        },
        {
          label: t('wizard.steps.price'),
          icon: 'pricetag',
          fields: ['price', 'meetingPoint', 'inclusions'],
          content: <PriceStep control={form.control} />,
        },
        {
          label: t('wizard.steps.photos'),
          icon: 'images',
          fields: ['photos'],
          content: <PhotosStep control={form.control} queue={uploadQueue} />,
        },
        {
          label: t('wizard.steps.review'),
          icon: 'eye',
          fields: [],
          content: <ReviewStep control={form.control} queue={uploadQueue} />,
        },
      ]}
    />
  );
}
