import { formatRupees, isLive, type Booking } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { ResourceView } from '../../components/feedback/ResourceView';
import { Panel } from '../../components/layout/Panel';
import { createColumn } from '../../components/tables/columns';
import { RecordText } from '../../components/tables/RecordText';
import type { Column } from '../../components/tables/Table';
import { useRecord } from '../../data/useLiveQuery';
import { getSectionUrl } from '../../navigation/sections';
import { TripFacts } from '../bookings/BookingFacts';
import { CancelBookingButton } from '../bookings/CancelBookingButton';
import { getTravellerName } from '../bookings/getTravellerName';

export function createBookingColumns(): Column<{ bookingId: string }>[] {
  const createBookingColumn = (
    heading: string,
    getText: (booking: Booking) => string,
  ): Column<{ bookingId: string }> =>
    createColumn(heading, ({ bookingId }) => (
      <RecordText collection="bookings" id={bookingId} getText={getText} />
    ));
  return [
    createBookingColumn(t('fields.booking'), ({ reference }) => reference),
    createBookingColumn(t('fields.traveller'), getTravellerName),
  ];
}

/** Shows `children` beside the facts of their booking. */
export function RelatedBooking({ id, children }: { id: string; children: ReactNode }): ReactNode {
  const resource = useRecord('bookings', id);
  return (
    <div className="grid gap-8 md:grid-cols-2">
      {children}
      <Panel title={t('fields.booking')}>
        <ResourceView resource={resource}>
          {(booking) => (
            <FactList>
              <Fact label={t('fields.reference')}>
                <Link href={getSectionUrl('bookings', { id })} className="text-link">
                  {booking.reference}
                </Link>
              </Fact>
              <TripFacts booking={booking} />
              <Fact label={t('bookings.netPaid')}>{formatRupees(booking.paidPaisa)}</Fact>
            </FactList>
          )}
        </ResourceView>
      </Panel>
    </div>
  );
}

export function CancelRelatedBookingButton({ id }: { id: string }): ReactNode {
  const { data: booking } = useRecord('bookings', id);
  return booking && isLive(booking) && <CancelBookingButton booking={booking} />;
}
