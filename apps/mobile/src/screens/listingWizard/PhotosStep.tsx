import { LISTING_LIMITS, type ListingFormValues } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card, IconButton, Row, Text, Thumbnail } from '../../components';
import { UploadBox } from '../uploads/UploadBox';
import type { UploadQueue } from '../uploads/useUploadQueue';

export function PhotosStep({
  control,
  queue,
}: {
  control: Control<ListingFormValues>;
  queue: UploadQueue;
}): ReactNode {
  const { value: photoIds, onChange } = useController({ control, name: 'photos' }).field;
  const freeCount = LISTING_LIMITS.photoCount - photoIds.length;
  const listOthers = (photoId: string): string[] => photoIds.filter((id) => id !== photoId);

  function movePhoto(photoId: string, newIndex: number): void {
    const others = listOthers(photoId);
    onChange([...others.slice(0, newIndex), photoId, ...others.slice(newIndex)]);
  }

  return (
    <Card title={t('listings.photos')} icon="images">
      {photoIds.map((photoId, index) => (
        <Row key={photoId}>
          <Thumbnail photoId={photoId} size={64} />
          <Text variant="strong" grow>
            {index === 0 ? t('wizard.cover') : t('wizard.photo', { number: index + 1 })}
          </Text>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={t('wizard.movePhotoUp', { number: index + 1 })}
              onPress={() => movePhoto(photoId, index - 1)}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('wizard.removePhoto', { number: index + 1 })}
            onPress={() => onChange(listOthers(photoId))}
          />
        </Row>
      ))}
      {freeCount > 0 && (
        <UploadBox
          queue={queue}
          subject={t('listings.photos')}
          hint={t('wizard.photosHint', { limit: LISTING_LIMITS.photoCount })}
          maxCount={freeCount}
        />
      )}
    </Card>
  );
}
