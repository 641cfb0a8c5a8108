import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Header, Page, ResourceFallback, ScrollBody } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { useListing } from '../listings/useListing';
import { BookingForm } from './BookingForm';
import { payBooking } from './payBooking';

export function BookingFormScreen({ route, navigation }: PageProps<'BookingForm'>): ReactNode {
  const { listingId, departureId = '' } = route.params;
  const listing = useListing(listingId);
  return (
    <Page>
      <Header title={t('bookingForm.title')} />
      {listing.data ? (
        <BookingForm
          listing={listing.data}
          initialDepartureId={departureId}
          onBooked={(bookingId) => {
            navigation.replace('BookingDetail', { bookingId });
            void payBooking(bookingId);
          }}
        />
      ) : (
        <ScrollBody>
          <ResourceFallback resource={listing} />
        </ScrollBody>
      )}
    </Page>
  );
}
