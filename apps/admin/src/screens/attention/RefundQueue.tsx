import { formatDateTime, formatRupees, type Refund } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { ActionButton } from '../../components/forms/ActionButton';
import { Field } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { Panel } from '../../components/layout/Panel';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import { createColumn, createMoneyColumn, createWaitColumn } from '../../components/tables/columns';
import { QueueTable } from '../../components/tables/QueueTable';
import { RecordText } from '../../components/tables/RecordText';
import { clearSelection } from '../../navigation/urlState';
import { describeRefundCause } from '../bookings/describeRefundCause';
import { createBookingColumns, RelatedBooking } from './RelatedBooking';

function RefundDetails({ refund }: { refund: Refund }): ReactNode {
  return (
    <RelatedBooking id={refund.bookingId}>
      <Panel title={t('fields.refund')}>
        <FactList>
          <Fact label={t('fields.amount')}>{formatRupees(refund.amountPaisa)}</Fact>
          <Fact label={t('fields.cause')}>{describeRefundCause(refund)}</Fact>
          <Fact label={t('attention.owedSince')}>{formatDateTime(refund.createdAt)}</Fact>
          <Fact label={t('attention.attemptCount')}>{refund.attemptCount}</Fact>
          <Fact label={t('fields.walletReference')}>
            <RecordText
              collection="payments"
              id={refund.paymentId}
              getText={({ providerRef }) => providerRef ?? t('common.none')}
            />
          </Fact>
        </FactList>
        <p className="text-muted">{t('attention.refundHelp')}</p>
      </Panel>
    </RelatedBooking>
  );
}

function RefundActions({ refund }: { refund: Refund }): ReactNode {
  return (
    <>
      <ActionButton
        label={t('attention.retryRefund')}
        action="staff.retryRefund"
        input={{ refundId: refund.id }}
        describeResult={({ state }) => t(`attention.retryResults.${state}`)}
        isStillWaiting={needsPerson}
      />
      <FormButton
        variant="primary"
        wording="recordManualRefund"
        values={{ amountPaisa: refund.amountPaisa }}
        action="staff.recordManualRefund"
        input={{ refundId: refund.id, transferReference: '' }}
        onDone={clearSelection}
      >
        <Field name="transferReference" label={t('fields.transferReference')} />
      </FormButton>
    </>
  );
}

function needsPerson({ state }: Refund): boolean {
  return state === 'needs_person';
}

export function RefundQueue(): ReactNode {
  return (
    <>
      <QueueTable<'refunds'>
        queue="refunds"
        columns={[
          ...createBookingColumns(),
          createColumn(t('fields.cause'), describeRefundCause),
          createMoneyColumn(t('fields.amount'), ({ amountPaisa }) => amountPaisa),
          createWaitColumn(({ createdAt }) => createdAt),
        ]}
      />
      <DecisionDialog
        collection="refunds"
        isUndecided={needsPerson}
        size="large"
        title={t('attention.refundTitle')}
        renderDetails={(refund) => <RefundDetails refund={refund} />}
        renderActions={(refund) => <RefundActions refund={refund} />}
      />
    </>
  );
}
