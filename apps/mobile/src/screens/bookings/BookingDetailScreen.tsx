import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Header, Page, ResourceBody, Touchable } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { AnswerBar } from './AnswerBar';
import { BookingSummary } from './BookingCard';
import { BookingFactsCard } from './BookingFactsCard';
import { BookingStatusBanner } from './BookingStatusBanner';
import { HistoryCard } from './HistoryCard';
import { PayBar } from './PayBar';
import { PaymentCard } from './PaymentCard';
import { useBooking } from './useBooking';

export function BookingDetailScreen({ route, navigation }: PageProps<'BookingDetail'>): ReactNode {
  const user = useUser();
  const resource = useBooking(route.params.bookingId);
  const { data } = resource;
  const isTraveller = data?.travellerId === user.id;
  return (
    <Page>
      <Header
        title={
          data ? t('bookings.reference', { reference: data.reference }) : t('bookings.detailTitle')
        }
      />
      <ResourceBody resource={resource}>
        {(booking) => (
          <>
            <Touchable
              onPress={() => navigation.push('ListingDetail', { listingId: booking.listingId })}
            >
              <Card isCompact>
                <BookingSummary booking={booking} />
              </Card>
            </Touchable>
            <BookingStatusBanner booking={booking} isTraveller={isTraveller} />
            <PaymentCard booking={booking} />
            <BookingFactsCard booking={booking} isTraveller={isTraveller} />
            <HistoryCard history={booking.history} />
          </>
        )}
      </ResourceBody>
      {data && isTraveller && <PayBar booking={data} />}
      {data?.operatorId === user.id && <AnswerBar booking={data} />}
    </Page>
  );
}
