import type { KycStatus, Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  IconFact,
  Pill,
  ResourcePage,
  ScrollBody,
  SplitRow,
  StaleBanner,
  StickyBar,
  Text,
} from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useServerQuery } from '../../data/useServerQuery';
import { useTask } from '../../data/useTask';
import type { PageProps } from '../../navigation/routes';
import { showToast } from '../../stores/toast';
import type { Tone } from '../../theme';
import { BusinessFacts } from '../verification/BusinessFacts';
import { DocumentPreview } from '../verification/DocumentPreview';
import { RevokeButton } from './RevokeButton';
import { useReviewedOperator } from './useReviewedOperator';
import { useUserName } from './useUserName';

const STATUS_TONES: Record<KycStatus, Tone> = {
  pending: 'orange',
  verified: 'green',
  rejected: 'red',
};

function RepeatWarning({ operator }: { operator: Operator }): ReactNode {
  const { data: repeats = [] } = useServerQuery(
    ['repeats', operator.id, operator.registrationKeys],
    (client) => client.operators.fetchRepeats(operator),
  );
  if (repeats.length === 0) return null;
  return (
    <Banner
      tone="red"
      icon="warning"
      message={t('admin.repeatedNumber', {
        names: repeats.map(({ businessName }) => businessName).join(', '),
      })}
    />
  );
}

function DecisionBar({
  onDecided,
  ...ids
}: {
  operatorId: string;
  submissionId: string;
  onDecided(message: string): void;
}): ReactNode {
  const approveTask = useTask(() =>
    callAction('staff.approveSubmission', ids).then(() => onDecided(t('admin.approved'))),
  );
  return (
    <StickyBar>
      <ReasonButton
        label={t('admin.reject')}
        sheet={{
          title: t('admin.rejectTitle'),
          message: t('admin.rejectMessage'),
          submitLabel: t('admin.rejectSubmit'),
          onSubmit: (reason) =>
            callAction('staff.rejectSubmission', { ...ids, reason }).then(() =>
              onDecided(t('admin.rejected')),
            ),
        }}
      />
      <Button
        grow
        label={t('admin.approve')}
        isBusy={approveTask.isRunning}
        onPress={approveTask.run}
      />
    </StickyBar>
  );
}

function OperatorDetails({ operator }: { operator: Operator }): ReactNode {
  const { submission, kycStatus, rejectReason } = operator;
  const ownerName = useUserName(operator.userId);
  const isVerified = kycStatus === 'verified';
  const documentLabels = [t('business.identityDocument'), t('business.registrationDocument')];
  return (
    <>
      <Card>
        <SplitRow
          accessory={<Pill tone={STATUS_TONES[kycStatus]} label={t(`kycStatus.${kycStatus}`)} />}
        >
          <IconFact icon="person" label={t('admin.owner')} value={ownerName ?? '–'} />
        </SplitRow>
        {rejectReason !== null && <Text>{rejectReason}</Text>}
      </Card>
      <RepeatWarning operator={operator} />
      {submission && (
        <BusinessFacts title={t('admin.submittedDetails')} details={submission.details} />
      )}
      {(isVerified || !submission) && (
        <BusinessFacts title={t('admin.currentDetails')} details={operator} />
      )}
      {(submission?.details ?? operator).docUrls.map((fileId, index) => (
        <Card key={index} title={documentLabels[index]}>
          <DocumentPreview key={fileId} fileId={fileId} label={documentLabels[index] ?? ''} />
        </Card>
      ))}
      {isVerified && <RevokeButton operatorId={operator.id} />}
    </>
  );
}

export function OperatorReviewScreen({
  route,
  navigation,
}: PageProps<'OperatorReview'>): ReactNode {
  const { operatorId } = route.params;
  const { resource, showNewSubmission } = useReviewedOperator(operatorId);

  function leaveWithToast(message: string): void {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ResourcePage title={t('admin.reviewTitle')} resource={resource}>
      {(operator) => (
        <>
          <ScrollBody>
            <StaleBanner resource={resource} />
            <OperatorDetails operator={operator} />
          </ScrollBody>
          {showNewSubmission && (
            <StickyBar>
              <Column grow>
                <Banner tone="orange" icon="refresh" message={t('errors.submission_changed')}>
                  <Button isCompact label={t('admin.showNewDetails')} onPress={showNewSubmission} />
                </Banner>
              </Column>
            </StickyBar>
          )}
          {!showNewSubmission && operator.submission && (
            <DecisionBar
              operatorId={operatorId}
              submissionId={operator.submission.id}
              onDecided={leaveWithToast}
            />
          )}
        </>
      )}
    </ResourcePage>
  );
}
