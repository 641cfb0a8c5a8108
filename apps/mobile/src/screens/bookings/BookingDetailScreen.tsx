import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Header, Page, ResourceBody, Touchable } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { useClearNotices } from '../notices/useUnreadNotices';
import { AnswerBar } from './AnswerBar';
import { BookingSummary } from './BookingCard';
import { BookingFactsCard } from './BookingFactsCard';
import { BookingStatusBanner } from './BookingStatusBanner';
import { OperatorCancelButton, TravellerCancelButton } from './CancelButtons';
import { GuestsCard } from './GuestsCard';
import { HistoryCard } from './HistoryCard';
import { PayBar } from './PayBar';
import { PaymentCard } from './PaymentCard';
import { PaymentStatusBanner, useProcessingPayment } from './PaymentStatusBanner';
import { RefundsCard } from './RefundsCard';
import { useBooking } from './useBooking';

export function BookingDetailScreen({ route, navigation }: PageProps<'BookingDetail'>): ReactNode {
  const user = useUser();
  const resource = useBooking(route.params.bookingId);
  const { data } = resource;
  const isTraveller = data?.travellerId === user.id;
  const isOperator = data?.operatorId === user.id;
  const processingPayment = useProcessingPayment(isTraveller ? data : null);
  useClearNotices(`bookings/${route.params.bookingId}`);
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
            {isTraveller && <PaymentStatusBanner booking={booking} />}
            <PaymentCard booking={booking} />
            {isTraveller && booking.refundedPaisa > 0 && <RefundsCard booking={booking} />}
            <BookingFactsCard booking={booking} isTraveller={isTraveller} />
            <GuestsCard booking={booking} isTraveller={isTraveller} />
            <HistoryCard history={booking.history} />
            {isTraveller && <TravellerCancelButton booking={booking} />}
            {isOperator && <OperatorCancelButton booking={booking} />}
          </>
        )}
      </ResourceBody>
      {isTraveller && !processingPayment && <PayBar booking={data} />}
      {isOperator && <AnswerBar booking={data} />}
    </Page>
  );
}
