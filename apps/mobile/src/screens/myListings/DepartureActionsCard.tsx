import { MAX_CAPACITY, type Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Card, IconButton, Row, SplitRow, Text } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';

type DepartureChanges = { capacity: number } | { status: 'open' | 'closed' | 'archived' };

export function DepartureActionsCard({
  departure,
  refundPaisa,
}: {
  departure: Departure;
  refundPaisa: number;
}): ReactNode {
  const { id: departureId, capacity, seatsTaken, status } = departure;
  const { run: update, isRunning } = useTask((changes: DepartureChanges) =>
    callAction('catalogue.updateDeparture', { departureId, ...changes }),
  );
  const label = t('myDepartures.capacity');
  const stepper = (
    <Row gap="lg">
      <IconButton
        icon="remove"
        fill="primaryTint"
        color="primary"
        label={t('common.decrease', { label })}
        isDisabled={isRunning || capacity <= seatsTaken}
        onPress={() => update({ capacity: capacity - 1 })}
      />
      <Text variant="section">{capacity}</Text>
      <IconButton
        icon="add"
        fill="primary"
        color="inverse"
        label={t('common.increase', { label })}
        isDisabled={isRunning || capacity >= MAX_CAPACITY}
        onPress={() => update({ capacity: capacity + 1 })}
      />
    </Row>
  );
  return (
    <Card>
      <SplitRow accessory={stepper}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{t('myDepartures.walkInHint')}</Text>
      </SplitRow>
      <Row wrap>
        <Button
          grow
          isCompact
          variant="neutral"
          label={t(status === 'open' ? 'myDepartures.closeSales' : 'myDepartures.openSales')}
          onPress={() => update({ status: status === 'open' ? 'closed' : 'open' })}
        />
        {seatsTaken === 0 && status !== 'archived' && (
          <Button
            grow
            isCompact
            variant="neutral"
            label={t('myListings.archive')}
            onPress={() => update({ status: 'archived' })}
          />
        )}
        {seatsTaken > 0 && (
          <ReasonButton
            grow
            isCompact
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
