import { create } from 'zustand';
import { callAction } from '../../data/client';
import { getServices } from '../../services';
import { showErrorToast } from '../../stores/toast';

/** A store, because a payment starts on the booking form and ends on Booking detail. */
export const usePayingBookingId = create<string | null>(() => null);

/** Sends the traveller to the wallet for whatever is due, and looks the payment up afterwards. */
export async function payBooking(bookingId: string): Promise<void> {
  usePayingBookingId.setState(bookingId);
  try {
    const { paymentId, payUrl } = await callAction('bookings.startPayment', { bookingId });
    if (payUrl) await getServices().openWallet(payUrl);
    await callAction('bookings.checkPayment', { paymentId });
  } catch (error) {
    showErrorToast(error);
  } finally {
    usePayingBookingId.setState(null);
  }
}
