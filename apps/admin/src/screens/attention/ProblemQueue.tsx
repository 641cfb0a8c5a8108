import { formatDateTime, type Problem } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Quote } from '../../components/base/Quote';
import { Field, ReasonField } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { Panel } from '../../components/layout/Panel';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import {
  createColumn,
  createExcerptColumn,
  createWaitColumn,
} from '../../components/tables/columns';
import { QueueTable } from '../../components/tables/QueueTable';
import { clearSelection } from '../../navigation/urlState';
import { CancelRelatedBookingButton, RelatedBooking } from './RelatedBooking';

function ProblemActions({ problem }: { problem: Problem }): ReactNode {
  const decision = { bookingId: problem.id, reason: '' };
  return (
    <>
      <CancelRelatedBookingButton id={problem.id} />
      <FormButton
        wording="dismissProblem"
        action="staff.dismissProblem"
        input={decision}
        onDone={clearSelection}
      >
        <ReasonField />
      </FormButton>
      <FormButton
        variant="primary"
        wording="upholdProblem"
        action="staff.upholdProblem"
        input={{ ...decision, amount: '' }}
        onDone={clearSelection}
      >
        <Field name="amount" label={t('fields.amountInput')} />
        <ReasonField />
      </FormButton>
    </>
  );
}

export function ProblemQueue(): ReactNode {
  return (
    <>
      <QueueTable<'problems'>
        queue="problems"
        columns={[
          createColumn(t('fields.booking'), ({ reference }) => reference),
          createColumn(t('fields.listing'), ({ title }) => title),
          createExcerptColumn(t('attention.description'), ({ description }) => description),
          createWaitColumn(({ createdAt }) => createdAt),
        ]}
      />
      <DecisionDialog
        collection="problems"
        isUndecided={({ state }) => state === 'open'}
        size="large"
        title={t('attention.problemTitle')}
        renderDetails={({ id, description, createdAt }) => (
          <RelatedBooking id={id}>
            <Panel title={t('attention.description')}>
              <Quote caption={formatDateTime(createdAt)} text={description} />
              <p className="pt-1 text-muted">{t('attention.problemHelp')}</p>
            </Panel>
          </RelatedBooking>
        )}
        renderActions={(problem) => <ProblemActions problem={problem} />}
      />
    </>
  );
}
