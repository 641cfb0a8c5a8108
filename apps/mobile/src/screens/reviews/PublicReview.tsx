import type { Review } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components';
import { ReasonSheet } from '../../components/forms';
import { callAction } from '../../data/client';
import { showToast } from '../../stores/toast';
import { ReviewBody } from './ReviewBody';

/** A review that its reader can report. */
export function PublicReview({ review }: { review: Review }): ReactNode {
  const [isReporting, setIsReporting] = useState(false);
  async function reportReview(reason: string): Promise<void> {
    await callAction('catalogue.reportReview', { reviewId: review.id, reason });
    showToast(t('common.reportSent'));
  }
  return (
    <>
      <ReviewBody
        review={review}
        accessory={
          <IconButton
            icon="flag-outline"
            color="secondary"
            label={t('reviews.report')}
            onPress={() => setIsReporting(true)}
          />
        }
      />
      {isReporting && (
        <ReasonSheet
          title={t('reviews.report')}
          message={t('reviews.reportMessage')}
          submitLabel={t('common.sendReport')}
          onSubmit={reportReview}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
