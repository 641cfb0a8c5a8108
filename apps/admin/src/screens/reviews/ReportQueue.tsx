import { formatDateTime, type Report } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { Quote } from '../../components/base/Quote';
import { ActionButton } from '../../components/forms/ActionButton';
import { Panel } from '../../components/layout/Panel';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import {
  createColumn,
  createExcerptColumn,
  createWaitColumn,
} from '../../components/tables/columns';
import { QueueTable } from '../../components/tables/QueueTable';
import { HideReviewButton } from './HideReviewButton';

function ReportDetails({ report }: { report: Report }): ReactNode {
  return (
    <>
      <FactList>
        <Fact label={t('fields.listing')}>{report.title}</Fact>
        <Fact label={t('fields.kind')}>{t(`reviews.kinds.${report.kind}`)}</Fact>
        <Fact label={t('fields.reported')}>{formatDateTime(report.createdAt)}</Fact>
      </FactList>
      <Quote caption={t('reviews.reportReason')} text={report.reason} />
      <Panel title={t('reviews.excerpts')}>
        {report.excerpts.map(({ authorName, text }, index) => (
          <Quote key={index} caption={authorName} text={text} />
        ))}
      </Panel>
    </>
  );
}

export function ReportQueue(): ReactNode {
  return (
    <>
      <QueueTable<'reports'>
        queue="reports"
        columns={[
          createColumn(t('fields.listing'), ({ title }) => title),
          createColumn(t('fields.kind'), ({ kind }) => t(`reviews.kinds.${kind}`)),
          createExcerptColumn(t('reviews.reportReason'), ({ reason }) => reason),
          createWaitColumn(({ createdAt }) => createdAt),
        ]}
      />
      <DecisionDialog
        collection="reports"
        title={t('reviews.reportTitle')}
        renderDetails={(report) => <ReportDetails report={report} />}
        renderActions={({ id, kind, subjectId }) => (
          <>
            {kind === 'review' && <HideReviewButton reviewId={subjectId} />}
            <ActionButton
              variant="primary"
              label={t(kind === 'review' ? 'reviews.keepReview' : 'reviews.closeReport')}
              action="staff.closeReport"
              input={{ reportId: id }}
              describeResult={() => t('reviews.reportClosed')}
            />
          </>
        )}
      />
    </>
  );
}
