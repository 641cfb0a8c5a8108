import { isLive, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { FactList } from '../../components/base/Facts';
import { ResourceView } from '../../components/feedback/ResourceView';
import { Dialog, DialogBody, DialogFooter } from '../../components/layout/Dialog';
import { Panel } from '../../components/layout/Panel';
import { useRecord } from '../../data/useLiveQuery';
import { clearSelection } from '../../navigation/urlState';
import { PriceFacts, TripFacts } from './BookingFacts';
import { BookingHistory } from './BookingHistory';
import { CancelBookingButton } from './CancelBookingButton';
import { InvoiceButtons } from './InvoiceButtons';
import { PaymentTable, RefundTable } from './MoneyTables';

function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  return (
    <DialogBody>
      <div className="grid gap-8 md:grid-cols-[5fr_4fr_4fr]">
        <Panel title={t('bookings.trip')}>
          <FactList>
            <TripFacts booking={booking} />
          </FactList>
        </Panel>
        <Panel title={t('bookings.price')}>
          <PriceFacts booking={booking} />
        </Panel>
        <Panel title={t('bookings.history')}>
          <BookingHistory booking={booking} />
        </Panel>
      </div>
      <Panel title={t('bookings.payments')}>
        <PaymentTable bookingId={booking.id} />
      </Panel>
      <Panel title={t('bookings.refunds')}>
        <RefundTable bookingId={booking.id} />
      </Panel>
      <Panel title={t('bookings.invoices')}>
        <InvoiceButtons invoices={booking.invoices} />
      </Panel>
    </DialogBody>
  );
}

export function BookingDialog({ id }: { id: string }): ReactNode {
  const resource = useRecord('bookings', id);
  const title = t('bookings.dialogTitle', { reference: resource.data?.reference ?? '' });
  return (
    <Dialog size="large" title={title} onClose={clearSelection}>
      <ResourceView resource={resource}>
        {(booking) => <BookingDetails booking={booking} />}
      </ResourceView>
      {resource.data && isLive(resource.data) && (
        <DialogFooter>
          <CancelBookingButton booking={resource.data} />
        </DialogFooter>
      )}
    </Dialog>
  );
}
