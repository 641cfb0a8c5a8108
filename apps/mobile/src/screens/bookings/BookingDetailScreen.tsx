import { isLive } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Header, ListRow, Page, ResourceBody, Touchable } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { useTripPacks } from '../../stores/tripPacks';
import { useClearNotices } from '../notices/useUnreadNotices';
import { OwnReviewCard } from '../reviews/OwnReviewCard';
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
import { ProblemCard } from './ProblemCard';
import { RefundsCard } from './RefundsCard';
import { UncheckedPaymentBanner, useUncheckedPaymentId } from './UncheckedPaymentBanner';
import { useBooking } from './useBooking';

export function BookingDetailScreen({ route, navigation }: PageProps<'BookingDetail'>): ReactNode {
  const user = useUser();
  const { bookingId } = route.params;
  const hasTripPack = useTripPacks().some(({ booking }) => booking.id === bookingId);
  const resource = useBooking(bookingId);
  const { data } = resource;
  const isTraveller = data?.travellerId === user.id;
  const isOperator = data?.operatorId === user.id;
  const processingPayment = useProcessingPayment(isTraveller ? data : null);
  const uncheckedPaymentId = useUncheckedPaymentId(resource);
  // Nothing on the page may ask for money that the traveller may already have paid.
  const isPaymentUndecided = Boolean(processingPayment ?? uncheckedPaymentId);
  useClearNotices(`bookings/${bookingId}`);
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
            {!(isPaymentUndecided && isLive(booking)) && (
              <BookingStatusBanner booking={booking} isTraveller={isTraveller} />
            )}
            {uncheckedPaymentId ? (
              <UncheckedPaymentBanner bookingId={bookingId} paymentId={uncheckedPaymentId} />
            ) : (
              isTraveller && <PaymentStatusBanner booking={booking} />
            )}
            {hasTripPack && (
              <Card isCompact>
                <ListRow
                  icon="bag-handle"
                  tone="orange"
                  title={t('tripPack.title')}
                  subtitle={t('tripPack.open')}
                  onPress={() => navigation.navigate('TripPack', { bookingId })}
                />
              </Card>
            )}
            <PaymentCard booking={booking} />
            {isTraveller && booking.refundedPaisa > 0 && <RefundsCard booking={booking} />}
            <BookingFactsCard booking={booking} isTraveller={isTraveller} />
            <GuestsCard booking={booking} isTraveller={isTraveller} />
            {isTraveller && <OwnReviewCard booking={booking} />}
            <HistoryCard history={booking.history} />
            <ProblemCard booking={booking} isTraveller={isTraveller} />
            {isTraveller && <TravellerCancelButton booking={booking} />}
            {isOperator && <OperatorCancelButton booking={booking} />}
          </>
        )}
      </ResourceBody>
      {isTraveller && !isPaymentUndecided && <PayBar booking={data} />}
      {isOperator && <AnswerBar booking={data} />}
    </Page>
  );
}
