import type { BusinessDetails } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components';
import { Field, type BoundFieldProps } from '../../components/forms';
import { getClient } from '../../data/client';
import { shrinkPhoto } from '../../device/photos';
import { UploadBox } from '../uploads/UploadBox';
import { useUploadQueue } from '../uploads/useUploadQueue';
import { DocumentPreview } from './DocumentPreview';

async function uploadDocument(
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const full = await shrinkPhoto(uri, 'document');
  return (await getClient()).uploadFile('account.uploadDocument', { full }, onProgress);
}

export function DocumentField({
  control,
  name,
  label,
  hint = '',
}: BoundFieldProps<BusinessDetails>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [localUri, setLocalUri] = useState<string>();
  const queue = useUploadQueue({
    name,
    upload: uploadDocument,
    onUploaded(fileId, uri) {
      setLocalUri(uri);
      field.onChange(fileId);
    },
  });
  return (
    <Field label={label} error={queue.pendingUris.length > 0 ? undefined : fieldState.error}>
      {field.value ? (
        <>
          <DocumentPreview fileId={String(field.value)} label={label} localUri={localUri} />
          <Button
            isCompact
            variant="text"
            icon="refresh"
            label={t('uploads.replace')}
            accessibleLabel={`${label}: ${t('uploads.replace')}`}
            onPress={() => field.onChange('')}
          />
        </>
      ) : (
        <UploadBox queue={queue} subject={label} hint={hint} maxCount={1} />
      )}
    </Field>
  );
}
