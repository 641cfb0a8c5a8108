import type { Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '../../components';

export function OccupancyBar({
  departure: { seatsTaken, capacity },
}: {
  departure: Departure;
}): ReactNode {
  return (
    <Row>
      <Column grow>
        <ProgressBar fraction={capacity === 0 ? 1 : seatsTaken / capacity} />
      </Column>
      <Text variant="label">{t('myDepartures.booked', { seatsTaken, capacity })}</Text>
    </Row>
  );
}
