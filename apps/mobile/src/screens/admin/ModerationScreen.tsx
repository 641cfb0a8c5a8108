import type { Report, Review } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  Pill,
  RecordList,
  Row,
  SegmentedControl,
  Text,
} from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { TabPage } from '../../navigation/TabPage';
import { ReviewBody } from '../reviews/ReviewBody';
import { useReviews } from '../reviews/useReviews';
import { useReports } from './queues';

function HideButton({ reviewId }: { reviewId: string }): ReactNode {
  const onSubmit = (reason: string): Promise<void> =>
    callAction('staff.hideReview', { reviewId, reason });
  return (
    <ReasonButton
      grow
      isCompact
      label={t('admin.hide')}
      sheet={{
        title: t('admin.hideTitle'),
        message: t('admin.hideMessage'),
        submitLabel: t('admin.hideSubmit'),
        onSubmit,
      }}
    />
  );
}

function ReportCard({ report }: { report: Report }): ReactNode {
  const closeTask = useTask(() => callAction('staff.closeReport', { reportId: report.id }));
  return (
    <Card
      isCompact
      title={report.title}
      accessory={<Pill tone="orange" label={t(`admin.reportKind.${report.kind}`)} />}
    >
      <Banner tone="orange" icon="flag" message={report.reason} />
      {report.excerpts.map(({ authorName, text }, index) => (
        <Text key={index}>
          <Text variant="strong">{authorName}:</Text> {text}
        </Text>
      ))}
      <Row wrap>
        <Button
          grow
          isCompact
          variant="neutral"
          label={t('admin.closeReport')}
          isBusy={closeTask.isRunning}
          onPress={closeTask.run}
        />
        {report.kind === 'review' && <HideButton reviewId={report.subjectId} />}
      </Row>
    </Card>
  );
}

function ReviewCard({ review }: { review: Review }): ReactNode {
  const unhideTask = useTask(() => callAction('staff.unhideReview', { reviewId: review.id }));
  return (
    <Card isCompact title={review.title}>
      <ReviewBody review={review} />
      {review.hiddenReason !== null && (
        <Banner tone="orange" icon="eye-off" message={review.hiddenReason} />
      )}
      {review.hidden ? (
        <Button
          isCompact
          variant="outline"
          label={t('admin.unhide')}
          isBusy={unhideTask.isRunning}
          onPress={unhideTask.run}
        />
      ) : (
        <HideButton reviewId={review.id} />
      )}
    </Card>
  );
}

function ReportList(): ReactNode {
  return (
    <RecordList
      resource={useReports()}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      empty={{ icon: 'flag', title: t('admin.allClear'), message: t('admin.reportsEmpty') }}
    />
  );
}

function ReviewList({ hidden }: { hidden: boolean }): ReactNode {
  return (
    <RecordList
      resource={useReviews({ hidden })}
      renderItem={(review) => <ReviewCard key={review.id} review={review} />}
      empty={{ icon: 'star', title: t('reviews.emptyTitle'), message: t('admin.reviewsEmpty') }}
    />
  );
}

export function ModerationScreen(): ReactNode {
  const [tab, setTab] = useState<'reported' | 'visible' | 'hidden'>('reported');
  return (
    <TabPage
      title={t('admin.moderationTitle')}
      toolbar={
        <SegmentedControl
          options={['reported', 'visible', 'hidden']}
          value={tab}
          getLabel={(option) => t(`admin.moderationTabs.${option}`)}
          onChange={setTab}
        />
      }
    >
      {tab === 'reported' ? <ReportList /> : <ReviewList key={tab} hidden={tab === 'hidden'} />}
    </TabPage>
  );
}
