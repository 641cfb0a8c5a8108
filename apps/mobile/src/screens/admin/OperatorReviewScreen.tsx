import type { Operator } from '@goreto/core';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  Pill,
  ResourcePage,
  Row,
  ScrollBody,
  StickyBar,
} from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction, getClient } from '../../data/client';
import { useServerQuery } from '../../data/useServerQuery';
import { useTask } from '../../data/useTask';
import type { PageProps } from '../../navigation/routes';
import { BusinessFacts } from '../verification/BusinessFacts';
import { DocumentPreview } from '../verification/DocumentPreview';
import { RevokeButton } from './RevokeButton';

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
  onDecided(): void;
}): ReactNode {
  const approveTask = useTask(() => callAction('staff.approveSubmission', ids).then(onDecided));
  return (
    <StickyBar>
      <ReasonButton
        label={t('admin.reject')}
        sheet={{
          title: t('admin.rejectTitle'),
          message: t('admin.rejectMessage'),
          submitLabel: t('admin.rejectSubmit'),
          onSubmit: (reason) =>
            callAction('staff.rejectSubmission', { ...ids, reason }).then(onDecided),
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

function OperatorReview({
  operator,
  onDecided,
}: {
  operator: Operator;
  onDecided(): void;
}): ReactNode {
  const { submission } = operator;
  const isVerified = operator.kycStatus === 'verified';
  const documentLabels = [t('business.identityDocument'), t('business.registrationDocument')];
  return (
    <>
      <ScrollBody>
        <Row>
          <Pill
            tone={isVerified ? 'green' : 'orange'}
            label={t(`kycStatus.${operator.kycStatus}`)}
          />
        </Row>
        <RepeatWarning operator={operator} />
        {submission && (
          <BusinessFacts title={t('admin.submittedDetails')} details={submission.details} />
        )}
        {(isVerified || !submission) && (
          <BusinessFacts title={t('admin.currentDetails')} details={operator} />
        )}
        {(submission?.details ?? operator).docUrls.map((fileId, index) => (
          <Card key={index} title={documentLabels[index]}>
            <DocumentPreview fileId={fileId} label={documentLabels[index] ?? ''} />
          </Card>
        ))}
        {isVerified && <RevokeButton operatorId={operator.id} />}
      </ScrollBody>
      {submission && (
        <DecisionBar operatorId={operator.id} submissionId={submission.id} onDecided={onDecided} />
      )}
    </>
  );
}

export function OperatorReviewScreen({
  route,
  navigation,
}: PageProps<'OperatorReview'>): ReactNode {
  const { operatorId } = route.params;
  // Fetched once per visit, so the details never change under the admin's eyes before a decision.
  const { data, error, refetch } = useQuery({
    queryKey: ['operatorReview', operatorId],
    queryFn: async () => (await getClient()).operators.fetchOperator(operatorId),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <ResourcePage title={t('admin.reviewTitle')} resource={{ data, error, refresh: refetch }}>
      {(operator) => <OperatorReview operator={operator} onDecided={() => navigation.goBack()} />}
    </ResourcePage>
  );
}
