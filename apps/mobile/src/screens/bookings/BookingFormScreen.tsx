import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ResourcePage } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { useListing } from '../listings/useListing';
import { BookingForm } from './BookingForm';
import { payBooking } from './payBooking';

export function BookingFormScreen({ route, navigation }: PageProps<'BookingForm'>): ReactNode {
  const { listingId, departureId = '' } = route.params;
  return (
    <ResourcePage title={t('bookingForm.title')} resource={useListing(listingId)}>
      {(listing) => (
        <BookingForm
          listing={listing}
          initialDepartureId={departureId}
          onBooked={(bookingId) => {
            navigation.replace('BookingDetail', { bookingId });
            void payBooking(bookingId);
          }}
        />
      )}
    </ResourcePage>
  );
}
