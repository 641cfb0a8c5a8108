import type { Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill, SplitRow, Text } from '../../components';
import { formatBothCalendars } from '../../i18n/format';
import type { Tone } from '../../theme';
import { OccupancyBar } from './OccupancyBar';

const STATUS_TONES: Record<Departure['status'], Tone> = {
  open: 'green',
  closed: 'grey',
  cancelled: 'red',
  archived: 'grey',
};

function StatusPill({
  departure: { status, seatsTaken, capacity },
}: {
  departure: Departure;
}): ReactNode {
  if (status === 'open' && seatsTaken >= capacity)
    return <Pill tone="blue" label={t('departures.full')} />;
  return <Pill tone={STATUS_TONES[status]} label={t(`myDepartures.status.${status}`)} />;
}

export function DepartureSummary({ departure }: { departure: Departure }): ReactNode {
  return (
    <>
      <SplitRow accessory={<StatusPill departure={departure} />}>
        <Text variant="strong">{formatBothCalendars(departure.startDate)}</Text>
      </SplitRow>
      <OccupancyBar departure={departure} />
    </>
  );
}
