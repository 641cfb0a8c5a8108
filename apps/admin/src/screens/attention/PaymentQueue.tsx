import { formatDateTime, formatRupees, type Payment } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { ActionButton } from '../../components/forms/ActionButton';
import { FormButton } from '../../components/forms/FormButton';
import { Panel } from '../../components/layout/Panel';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import { createColumn, createMoneyColumn, createWaitColumn } from '../../components/tables/columns';
import { QueueTable } from '../../components/tables/QueueTable';
import { clearSelection } from '../../navigation/urlState';
import { CancelRelatedBookingButton, createBookingColumns, RelatedBooking } from './RelatedBooking';

function PaymentDetails({ payment }: { payment: Payment }): ReactNode {
  return (
    <RelatedBooking id={payment.bookingId}>
      <Panel title={t('fields.payment')}>
        <FactList>
          <Fact label={t('fields.kind')}>{t(`bookings.paymentKinds.${payment.kind}`)}</Fact>
          <Fact label={t('fields.amount')}>{formatRupees(payment.amountPaisa)}</Fact>
          <Fact label={t('fields.started')}>{formatDateTime(payment.createdAt)}</Fact>
          <Fact label={t('fields.walletReference')}>{payment.providerRef ?? t('common.none')}</Fact>
        </FactList>
        <p className="text-muted">{t('attention.paymentHelp')}</p>
      </Panel>
    </RelatedBooking>
  );
}

function PaymentActions({ payment }: { payment: Payment }): ReactNode {
  const input = { paymentId: payment.id };
  return (
    <>
      <CancelRelatedBookingButton id={payment.bookingId} />
      <FormButton
        wording="dismissPayment"
        action="staff.dismissPayment"
        input={input}
        onDone={clearSelection}
      />
      <ActionButton
        variant="primary"
        label={t('attention.lookUp')}
        action="staff.lookUpPayment"
        input={input}
        describeResult={({ state }) => t(`attention.lookupResults.${state}`)}
        isStillWaiting={({ needsAttention }) => needsAttention}
      />
    </>
  );
}

export function PaymentQueue(): ReactNode {
  return (
    <>
      <QueueTable<'payments'>
        queue="payments"
        columns={[
          ...createBookingColumns(),
          createColumn(t('fields.walletReference'), ({ providerRef }) => providerRef),
          createMoneyColumn(t('fields.amount'), ({ amountPaisa }) => amountPaisa),
          createWaitColumn(({ createdAt }) => createdAt),
        ]}
      />
      <DecisionDialog
        collection="payments"
        isUndecided={({ needsAttention }) => needsAttention}
        size="large"
        title={t('attention.paymentTitle')}
        renderDetails={(payment) => <PaymentDetails payment={payment} />}
        renderActions={(payment) => <PaymentActions payment={payment} />}
      />
    </>
  );
}
