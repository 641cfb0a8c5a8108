import { getLatestEntry, type Booking, type Payment } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner } from '../../components';
import { callAction } from '../../data/client';
import { useLiveRecord } from '../../data/useLiveQuery';
import { showToast } from '../../stores/toast';
import { usePayingBookingId } from './payBooking';
import { PaymentCheckBanner } from './PaymentCheckBanner';

/** The booking's open payment, once the payer has submitted it and while the wallet is undecided. */
export function useProcessingPayment(booking: Booking | null | undefined): Payment | null {
  const payment = useLiveRecord(
    'payment',
    booking?.openPaymentId,
    (client) => client.bookings.watchPayment,
  ).data;
  return payment?.isProcessing ? payment : null;
}

function ProcessingBanner({ payment }: { payment: Payment }): ReactNode {
  async function checkAgain(): Promise<void> {
    const { state } = await callAction('bookings.checkPayment', { paymentId: payment.id });
    if (state === 'initiated') showToast(t('bookings.stillChecking'));
  }
  const message = t(
    payment.needsAttention ? 'bookings.checkingWithStaff' : 'bookings.checkingMessage',
    { amountPaisa: payment.amountPaisa },
  );
  return (
    <PaymentCheckBanner
      title={t('bookings.checkingTitle')}
      message={message}
      onCheck={checkAgain}
    />
  );
}

/** Tells the traveller about a payment that is undecided, refused or only partly made. */
export function PaymentStatusBanner({ booking }: { booking: Booking }): ReactNode {
  const processingPayment = useProcessingPayment(booking);
  const isPaying = usePayingBookingId() === booking.id;
  const { status, paidPaisa, depositPaisa } = booking;
  if (processingPayment) return <ProcessingBanner payment={processingPayment} />;
  // "You weren't charged" would read as the result of the attempt that is now under way.
  if (getLatestEntry(booking).event === 'payment_refused' && !isPaying) {
    return <Banner tone="red" icon="alert-circle" message={t('bookings.paymentRefused')} />;
  }
  const isPartlyPaid =
    (status === 'pending_payment' && paidPaisa > 0) ||
    (status === 'confirmed' && paidPaisa > depositPaisa);
  return isPartlyPaid && <Banner tone="blue" icon="layers" message={t('bookings.partPaid')} />;
}
