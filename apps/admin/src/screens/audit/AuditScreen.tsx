import type { AuditEntry } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Pill } from '../../components/base/Pill';
import { SectionHeader } from '../../components/layout/PageHeader';
import { createColumn, createTimeColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { RecordText, UserName } from '../../components/tables/RecordText';
import { useLiveList } from '../../data/useLiveQuery';
import { getSectionUrl } from '../../navigation/sections';

/** An entry can outlive its action's wording, so the action's name is the fallback. */
function describeAction({ action }: AuditEntry): string {
  return t(`audit.actions.${action}`, { defaultValue: action });
}

function renderTarget({ targetIds }: AuditEntry): ReactNode {
  const { bookingId, operatorId, listingId, reviewId, rewardId, permitFeeId } = targetIds;
  if (bookingId) {
    return (
      <Link href={getSectionUrl('bookings', { id: bookingId })} className="text-link">
        <RecordText collection="bookings" id={bookingId} getText={({ reference }) => reference} />
      </Link>
    );
  }
  if (operatorId) {
    return (
      <Link href={getSectionUrl('operators', { id: operatorId })} className="text-link">
        <RecordText
          collection="operators"
          id={operatorId}
          getText={({ businessName }) => businessName}
        />
      </Link>
    );
  }
  if (listingId)
    return <RecordText collection="listings" id={listingId} getText={({ title }) => title} />;
  if (reviewId)
    return <RecordText collection="reviews" id={reviewId} getText={({ title }) => title} />;
  if (rewardId)
    return <RecordText collection="rewards" id={rewardId} getText={({ title }) => title} />;
  if (permitFeeId)
    return <RecordText collection="permitFees" id={permitFeeId} getText={({ name }) => name} />;
  return <span className="text-xs text-muted">{Object.values(targetIds).join(', ')}</span>;
}

function renderOutcome({ outcome }: AuditEntry): ReactNode {
  if (outcome === 'done') return <Pill tone="green">{t('audit.done')}</Pill>;
  if (outcome === 'started') return <Pill tone="amber">{t('audit.started')}</Pill>;
  return <Pill tone="red">{t('audit.failed', { cause: outcome.replaceAll('_', ' ') })}</Pill>;
}

export function AuditScreen(): ReactNode {
  const entries = useLiveList<AuditEntry>('audit', (client, maxCount, observer) =>
    client.staff.watchAuditEntries({}, maxCount, observer),
  );
  return (
    <>
      <SectionHeader name="audit" />
      <RecordTable<AuditEntry>
        label={t('audit.title')}
        resource={entries}
        empty={{ icon: 'audit', title: t('audit.emptyTitle'), message: t('audit.empty') }}
        columns={[
          createTimeColumn(t('audit.time'), ({ createdAt }) => createdAt),
          createColumn(t('fields.admin'), ({ adminId }) => <UserName id={adminId} />),
          createColumn(t('audit.action'), describeAction),
          createColumn(t('audit.target'), renderTarget),
          createColumn(t('audit.outcome'), renderOutcome),
        ]}
      />
    </>
  );
}
