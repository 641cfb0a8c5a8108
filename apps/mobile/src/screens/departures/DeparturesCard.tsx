import { isStay } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card } from '../../components';
import { DeparturePicker, type DeparturePickerProps } from './DeparturePicker';

export function DeparturesCard(props: DeparturePickerProps): ReactNode {
  return (
    <Card
      title={t(isStay(props.listing.category) ? 'departures.checkInDates' : 'departures.title')}
      icon="calendar"
    >
      <DeparturePicker {...props} />
    </Card>
  );
}
