import type { Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Banner } from '../../components/feedback/Banner';
import { ActionButton } from '../../components/forms/ActionButton';
import { ReasonField } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { clearSelection } from '../../navigation/urlState';

interface SubmissionActionsProps {
  operator: Operator;
  latestSubmissionId: string | undefined;
  onShowLatest(): void;
}

export function SubmissionActions({
  operator,
  latestSubmissionId,
  onShowLatest,
}: SubmissionActionsProps): ReactNode {
  const { submission, submittedAt, kycStatus } = operator;
  if (!submission) return null;
  if (latestSubmissionId && latestSubmissionId !== submission.id) {
    return (
      <Banner
        tone="amber"
        action={<Button onClick={onShowLatest}>{t('verification.showLatest')}</Button>}
      >
        {t('errors.submission_changed')}
      </Banner>
    );
  }
  const ids = { operatorId: operator.id, submissionId: submission.id };
  return (
    <>
      <p className="grow text-muted max-sm:w-full">
        {t('verification.submittedAt', { submittedAt })}
      </p>
      <FormButton
        variant="danger"
        wording={kycStatus === 'verified' ? 'rejectChange' : 'rejectSubmission'}
        action="staff.rejectSubmission"
        input={{ ...ids, reason: '' }}
        onDone={clearSelection}
      >
        <ReasonField />
      </FormButton>
      <ActionButton
        variant="primary"
        label={t('verification.approve')}
        action="staff.approveSubmission"
        input={ids}
        describeResult={() => t('verification.approved')}
      />
    </>
  );
}
