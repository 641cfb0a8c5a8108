import { describeError } from '@goreto/core/startup';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button, Column, ProgressBar, Row } from '../../components';
import type { UploadQueue } from './useUploadQueue';

/** The progress or failure of the queue's first photo. */
export function UploadStatus({ queue }: { queue: UploadQueue }): ReactNode {
  const count = queue.pendingUris.length;
  if (count === 0) return null;
  if (!queue.error) {
    const label = t('uploads.progress', { count, percent: Math.round(queue.progress * 100) });
    return (
      <Column accessible role="progressbar" aria-label={label}>
        <Banner tone="green" icon="cloud-upload" message={label}>
          <ProgressBar fraction={queue.progress} />
        </Banner>
      </Column>
    );
  }
  return (
    <Banner
      tone="red"
      icon="cloud-upload"
      title={t('uploads.waiting', { count })}
      message={describeError(queue.error)}
    >
      <Row wrap>
        <Button grow isCompact label={t('common.tryAgain')} onPress={queue.resumeUploads} />
        <Button
          grow
          isCompact
          variant="neutral"
          label={t('uploads.skip')}
          onPress={queue.removeFirst}
        />
      </Row>
    </Banner>
  );
}
