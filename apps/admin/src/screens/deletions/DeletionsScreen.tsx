import {
  countDaysBetween,
  formatDateTime,
  formatPhone,
  toNepalDate,
  type DeletionRequest,
  type User,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { Pill } from '../../components/base/Pill';
import { FormButton } from '../../components/forms/FormButton';
import { SectionHeader } from '../../components/layout/PageHeader';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import { createColumn, createTimeColumn } from '../../components/tables/columns';
import { QueueTable } from '../../components/tables/QueueTable';
import { RecordText, UserName } from '../../components/tables/RecordText';
import { clearSelection } from '../../navigation/urlState';
import { useServices } from '../../services';
import { UnpaidEarningsBanner } from './UnpaidEarningsBanner';

const URGENT_DAY_COUNT = 7;

function DeadlinePill({ request }: { request: DeletionRequest }): ReactNode {
  const { clock } = useServices();
  const count = countDaysBetween(toNepalDate(clock.now()), toNepalDate(request.eraseAt));
  if (request.state === 'done') return <Pill tone="green">{t('deletions.erased')}</Pill>;
  if (request.state === 'erasing') return <Pill tone="blue">{t('deletions.erasing')}</Pill>;
  if (count < 0) return <Pill tone="red">{t('deletions.overdue')}</Pill>;
  return (
    <Pill tone={count <= URGENT_DAY_COUNT ? 'red' : 'amber'}>
      {t('deletions.daysLeft', { count })}
    </Pill>
  );
}

function formatContact({ phone, email }: User): string {
  return [phone && formatPhone(phone), email].filter(Boolean).join(' · ') || t('common.none');
}

function RequestDetails({ request }: { request: DeletionRequest }): ReactNode {
  return (
    <FactList>
      <Fact label={t('deletions.user')}>
        <UserName id={request.id} />
      </Fact>
      <Fact label={t('deletions.role')}>
        <RecordText
          collection="users"
          id={request.id}
          getText={({ role }) => t(`fields.${role}`)}
        />
      </Fact>
      <Fact label={t('fields.contact')}>
        <RecordText collection="users" id={request.id} getText={formatContact} />
      </Fact>
      <Fact label={t('deletions.requested')}>{formatDateTime(request.requestedAt)}</Fact>
      <Fact label={t('deletions.eraseAt')}>{formatDateTime(request.eraseAt)}</Fact>
      <Fact label={t('deletions.deadline')}>
        <DeadlinePill request={request} />
      </Fact>
    </FactList>
  );
}

export function DeletionsScreen(): ReactNode {
  return (
    <>
      <SectionHeader name="deletions" />
      <QueueTable<'deletionRequests'>
        queue="deletionRequests"
        columns={[
          createColumn(t('deletions.user'), ({ id }) => <UserName id={id} />),
          createTimeColumn(t('deletions.requested'), ({ requestedAt }) => requestedAt),
          createTimeColumn(t('deletions.eraseAt'), ({ eraseAt }) => eraseAt),
          createColumn(t('deletions.deadline'), (request) => <DeadlinePill request={request} />),
        ]}
      />
      <DecisionDialog
        collection="deletionRequests"
        isUndecided={({ state }) => state !== 'done'}
        title={t('deletions.dialogTitle')}
        renderDetails={(request) => (
          <>
            <UnpaidEarningsBanner userId={request.id} />
            <RequestDetails request={request} />
          </>
        )}
        renderActions={({ id }) => (
          <FormButton
            variant="danger"
            wording="completeDeletion"
            action="staff.completeDeletion"
            input={{ userId: id }}
            onDone={clearSelection}
          />
        )}
      />
    </>
  );
}
