import { isLive, sumBy, type Booking, type Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Card, Row } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import type { Resource } from '../../data/resource';
import { useTask } from '../../data/useTask';
import { CapacityForm } from './CapacityForm';

interface StatusButtonProps {
  departureId: string;
  status: 'open' | 'closed' | 'archived';
  label: string;
}

function StatusButton({ label, ...input }: StatusButtonProps): ReactNode {
  const { run, isRunning } = useTask(() => callAction('catalogue.updateDeparture', input));
  return <Button grow isCompact variant="neutral" label={label} isBusy={isRunning} onPress={run} />;
}

export function DepartureActionsCard({
  departure,
  bookings,
}: {
  departure: Departure;
  bookings: Resource<Booking[]>;
}): ReactNode {
  const { id: departureId, capacity, seatsTaken, status } = departure;
  const refundPaisa = sumBy(bookings.data?.filter(isLive) ?? [], ({ paidPaisa }) => paidPaisa);
  return (
    <Card>
      <CapacityForm key={capacity} departure={departure} />
      <Row wrap>
        <StatusButton
          departureId={departureId}
          status={status === 'open' ? 'closed' : 'open'}
          label={t(status === 'open' ? 'myDepartures.closeSales' : 'myDepartures.openSales')}
        />
        {seatsTaken === 0 && status !== 'archived' && (
          <StatusButton
            departureId={departureId}
            status="archived"
            label={t('myListings.archive')}
          />
        )}
        {seatsTaken > 0 && (
          <ReasonButton
            grow
            isCompact
            // The sheet states the refund, which a missing or saved list would understate.
            isDisabled={!bookings.isFromServer}
            label={t('myDepartures.cancel')}
            sheet={{
              title: t('myDepartures.cancelTitle'),
              message: t('myDepartures.cancelMessage', { refundPaisa }),
              submitLabel: t('bookings.cancelAndRefund'),
              onSubmit: (reason) =>
                callAction('catalogue.cancelDeparture', { departureId, reason }),
            }}
          />
        )}
      </Row>
    </Card>
  );
}
