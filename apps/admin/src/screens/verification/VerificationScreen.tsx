import type { BusinessDetails, Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill } from '../../components/base/Pill';
import { SectionHeader } from '../../components/layout/PageHeader';
import { Panel } from '../../components/layout/Panel';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import { createColumn, createWaitColumn } from '../../components/tables/columns';
import { QueueTable } from '../../components/tables/QueueTable';
import { BusinessFacts } from './BusinessFacts';
import { createBusinessColumns } from './createBusinessColumns';
import { Documents } from './Documents';
import { RepeatWarning } from './RepeatWarning';
import { SubmissionActions } from './SubmissionActions';

function getSubmittedDetails(operator: Operator): BusinessDetails {
  return operator.submission?.details ?? operator;
}

function SubmissionDetails({ operator }: { operator: Operator }): ReactNode {
  const details = getSubmittedDetails(operator);
  return (
    <>
      <RepeatWarning operator={operator} />
      <div className="grid gap-6 md:grid-cols-[21rem_1fr]">
        <Panel title={t('verification.submittedDetails')}>
          <BusinessFacts operator={operator} details={details} />
        </Panel>
        <Panel title={t('verification.documents')}>
          <Documents fileIds={details.docUrls} />
        </Panel>
      </div>
    </>
  );
}

export function VerificationScreen(): ReactNode {
  return (
    <>
      <SectionHeader name="verification" />
      <QueueTable
        queue="operators"
        columns={[
          ...createBusinessColumns(getSubmittedDetails),
          createColumn<Operator>(t('fields.kind'), ({ kycStatus }) =>
            kycStatus === 'verified' ? (
              <Pill tone="blue">{t('verification.change')}</Pill>
            ) : (
              <Pill tone="grey">{t('verification.application')}</Pill>
            ),
          ),
          createWaitColumn<Operator>(({ submittedAt }) => submittedAt),
        ]}
      />
      <DecisionDialog
        collection="operators"
        isUndecided={({ submission }) => submission !== null}
        size="large"
        title={t('verification.dialogTitle')}
        renderDetails={(operator) => <SubmissionDetails operator={operator} />}
        renderActions={(operator, latestOperator, showLatest) => (
          <SubmissionActions
            operator={operator}
            latestSubmissionId={latestOperator.submission?.id}
            onShowLatest={showLatest}
          />
        )}
      />
    </>
  );
}
